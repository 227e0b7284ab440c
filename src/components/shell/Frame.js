import { StatusBar } from "expo-status-bar";
import { useEffect } from "react";
import { KeyboardAvoidingView, StyleSheet } from "react-native";
import { SafeAreaView } from "react-native-safe-area-context";
import { colors, layout } from "@/theme";
import { guardWindow } from "../presses/guards";

/** Keeps every screen clear of the system bars and the keyboard. */
export function Frame({ children }) {
  useEffect(() => guardWindow(), []);
  return (
    <SafeAreaView role="main" style={styles.frame}>
      <StatusBar style="dark" />

      <KeyboardAvoidingView behavior="padding" style={layout.fill}>
        {children}
      </KeyboardAvoidingView>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({ frame: { flex: 1, backgroundColor: colors.card } });
