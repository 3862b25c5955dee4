import Txt from "@/src/components/Txt";
import { SPACE } from "@/src/shared/theme/theme";
import { StyleSheet } from "react-native";

interface GroupTitleProps {
  children: string;
}

export default function GroupTitle({ children }: GroupTitleProps) {
  return (
    <Txt variant="heading" level={2} style={styles.title}>
      {children}
    </Txt>
  );
}

const styles = StyleSheet.create({ title: { padding: SPACE.xs, paddingBottom: SPACE.s } });
