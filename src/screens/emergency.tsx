import type { ReactNode } from "react";
import { CallButtons } from "@/components/emergency/CallButtons";
import { ContactCards } from "@/components/emergency/ContactCards";
import { FirstAid } from "@/components/emergency/FirstAid";
import { WhereYouAre } from "@/components/emergency/WhereYouAre";
import { Screen } from "@/components/frame/Screen";
import { Card, CardTitle } from "@/components/ui/Card";
import { ErrorText } from "@/components/ui/ErrorText";
import { Points } from "@/components/ui/Points";
import { COOL_PLACE_TIPS } from "@/lib/emergency/first-aid";
import type { ScreenProps } from "@/navigation/routes";
import { layout } from "@/theme";

export function EmergencyScreen({ route }: ScreenProps<"Emergency">): ReactNode {
  return (
    <Screen title="Emergency" pinned={<CallButtons />}>
      {route.params?.afterCheckIn ? (
        <ErrorText text="These signs need medical help. Call now." style={layout.centredText} />
      ) : null}
      <FirstAid>
        <WhereYouAre />
      </FirstAid>
      <ContactCards />
      <Card>
        <CardTitle icon="umbrella" title="Find shade or a cool place" />
        <Points points={COOL_PLACE_TIPS} />
      </Card>
    </Screen>
  );
}
