import { StatusBar } from "expo-status-bar";
import { KeyboardAvoidingView, StyleSheet } from "react-native";
import { SafeAreaView } from "react-native-safe-area-context";
import { colors, layout } from "@/theme";
import { PressGuard } from "../presses/PressGuard";

/** Keeps every screen clear of the system bars and the keyboard. */
export function Frame({ children }) {
  return (
    <SafeAreaView role="main" style={styles.frame}>
      <StatusBar style="dark" />
      <PressGuard>
        <KeyboardAvoidingView behavior="padding" style={layout.fill}>
          {children}
        </KeyboardAvoidingView>
      </PressGuard>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({ frame: { flex: 1, backgroundColor: colors.card } });
