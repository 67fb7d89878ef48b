import { useNavigation } from "@react-navigation/native";
import { useState, type ReactNode } from "react";
import { Button } from "@/components/ui/Button";
import { List } from "@/components/ui/List";
import { Row } from "@/components/ui/Row";
import { Sheet } from "@/components/ui/Sheet";
import { useAction } from "@/hooks/use-action";
import { useSettings } from "@/hooks/use-settings";
import { UNITS_NAMES } from "@/lib/profile/profile";
import { profileSummary } from "@/lib/profile/profile-wording";
import { saveProfile } from "@/lib/profile/save-profile";
import { formatVolume } from "@/lib/units";
import { CupSheet } from "./CupSheet";
import { UnitsChoice } from "./UnitsChoice";

export function YouSection(): ReactNode {
  const navigation = useNavigation();
  const profile = useSettings("profile");
  const save = useAction(saveProfile);
  const [sheet, setSheet] = useState<"units" | "cup" | null>(null);
  const close = (): void => setSheet(null);
  const cup = profile.cupMl === null ? "Not set" : formatVolume(profile.cupMl, profile.units);

  return (
    <>
      <List title="You">
        <Row
          icon="user"
          title="Profile"
          detail={profileSummary(profile)}
          onPress={() => navigation.navigate("Profile")}
        />
        <Row
          icon="sliders"
          title="Units"
          value={UNITS_NAMES[profile.units]}
          onPress={() => setSheet("units")}
        />
        <Row
          icon="coffee"
          tone="water"
          title="Your cup"
          value={cup}
          onPress={() => setSheet("cup")}
        />
      </List>
      {sheet === "units" ? (
        <Sheet
          title="Units"
          onClose={close}
          actions={<Button large label="Done" onPress={close} />}
        >
          <UnitsChoice onChange={(units) => save.mutate({ units })} />
        </Sheet>
      ) : null}
      {sheet === "cup" ? <CupSheet onClose={close} /> : null}
    </>
  );
}
