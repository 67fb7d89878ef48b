import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { Row } from "@/components/ui/Row";

export function CheckInRow(): ReactNode {
  const navigation = useNavigation();
  return (
    <Row
      icon="heart"
      title="How do you feel?"
      detail="Check for signs of heat illness"
      onPress={() => navigation.navigate("CheckIn")}
    />
  );
}
