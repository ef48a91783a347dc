/** A phone detaches a covered screen by itself. */
export default function ScreenCover({ children }) {
  return children;
}
