import { Image } from "react-native";
import mark from "../../assets/mark-on-white.png";

export default function Mark({ size }) {
  return <Image source={mark} aria-hidden style={{ width: size, height: size }} />;
}
