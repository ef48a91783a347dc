import Cover from "./Cover";

export default function OneOf({ shown, ahead, children: draw }) {
  return (
    <div className="one-of">
      {[...new Set([shown, ...ahead])].sort().map((name) => (
        <Cover key={name} isCovered={name !== shown}>
          {draw(name)}
        </Cover>
      ))}
    </div>
  );
}
