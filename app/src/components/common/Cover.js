/** A phone detaches a covered screen by itself. */
export default function Cover({ children }) {
  return children;
}
