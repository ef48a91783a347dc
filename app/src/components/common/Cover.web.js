import "./screenCover.css";

export default function ScreenCover({ isCovered, children }) {
  return (
    <div className={isCovered ? "screen covered" : "screen"}>
      <div className="screen-content">{children}</div>
    </div>
  );
}
