import { themed } from "@/src/shared/theme/theme";
import { View } from "react-native";

export default function Divider() {
  return <View style={useStyles().line} />;
}

const useStyles = themed((palette) => ({ line: { height: 1, backgroundColor: palette.soft } }));
