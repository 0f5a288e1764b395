import { SvgXml } from "react-native-svg";
import { LOGO_SVG } from "../../functions/domain/logo.js";

export default function Logo({ size }) {
  return <SvgXml xml={LOGO_SVG} width={size} height={size} aria-hidden />;
}
