import type { ReactNode } from "react";
import { Screen } from "@/components/frame/Screen";
import { HowTheScoreWorks } from "@/components/heat/HowTheScoreWorks";
import { Card, CardTitle } from "@/components/ui/Card";
import { Points } from "@/components/ui/Points";
import { Text } from "@/components/ui/Text";
import { useRuntime } from "@/hooks/use-runtime";

const PRIVACY = [
  "There is no account, no server and no tracking.",
  "Your diary stays on this phone for 7 days, and is left out of cloud backups.",
  "Your position is rounded to about a kilometre before it is saved or used for weather.",
  "A report or a text leaves the phone only when you send it.",
];

const CREDITS = [
  "Heat index: US National Weather Service.",
  "Work and rest times: NIOSH publication 2017-127.",
  "First aid and advice: public guidance from the CDC, NIOSH, OSHA, NHS and WHO.",
  "Places: GeoNames (CC BY 4.0).",
  "Ambulance numbers: UK and Australian government travel advice, and EmergencyNumberAPI (ODbL).",
];

export function AboutScreen(): ReactNode {
  return (
    <Screen title="About">
      <Card>
        <CardTitle
          icon="sun"
          title="Noonshade"
          detail={`Version ${useRuntime().phone.appVersion}`}
        />
        <Text>
          This is guidance, not diagnosis. If you feel ill, get help, whatever the score says.
        </Text>
      </Card>
      <HowTheScoreWorks />
      <Card>
        <CardTitle icon="lock" title="Privacy" />
        <Points points={PRIVACY} />
      </Card>
      <Card>
        <CardTitle icon="book" title="Data credits" />
        <Points points={CREDITS} />
      </Card>
    </Screen>
  );
}
