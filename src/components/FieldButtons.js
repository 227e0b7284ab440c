import { StyleSheet, View } from "react-native";
import { space } from "@/theme";
import { ButtonRow } from "./ButtonRow";

/** A field's buttons sit right under it, where no keyboard can come between them. */
export function FieldButtons({ children }) {
  return (
    <View style={styles.buttons}>
      <ButtonRow>{children}</ButtonRow>
    </View>
  );
}

const styles = StyleSheet.create({ buttons: { marginTop: space.xs } });
