import type { ReactNode } from "react";
import { KeyboardAvoidingView, Platform, StyleSheet } from "react-native";

interface KeyboardFrameProps {
  children: ReactNode;
}

/** An edge-to-edge Android window does not shrink for the keyboard. On iOS each page's scroll view makes room. */
export default function KeyboardFrame({ children }: KeyboardFrameProps) {
  return (
    <KeyboardAvoidingView behavior="padding" enabled={Platform.OS === "android"} role="main" style={styles.fill}>
      {children}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
