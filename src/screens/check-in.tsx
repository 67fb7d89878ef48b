import { StackActions, useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { FeelingForm } from "@/components/check-in/FeelingForm";
import { ExhaustionSteps } from "@/components/emergency/FirstAid";
import { Screen } from "@/components/frame/Screen";
import { AccessNotice } from "@/components/settings/AccessNotice";
import { Button } from "@/components/ui/Button";
import { Notice } from "@/components/ui/Notice";
import { StateMessage } from "@/components/ui/StateMessage";
import { useAction } from "@/hooks/use-action";
import { useHeat } from "@/hooks/use-heat";
import { triage, type Feeling } from "@/lib/check-in/check-in";
import { saveCheckIn } from "@/lib/check-in/edit-check-ins";

export function CheckInScreen(): ReactNode {
  const navigation = useNavigation();
  const [lead] = useHeat().readings;
  const save = useAction(saveCheckIn, "Couldn't save that check-in");
  const answers = save.variables;

  // Help never waits for the save, which may fail.
  const finish = (feeling: Feeling): void => {
    save.mutate({ ...feeling, riskScore: lead?.isFresh ? lead.score : null });
    if (triage(feeling) === "call")
      navigation.dispatch(StackActions.replace("Emergency", { afterCheckIn: true }));
  };
  if (!answers || triage(answers) === "call") return <FeelingForm onDone={finish} />;

  return (
    <Screen title="How do you feel?">
      {save.isError ? (
        <Notice
          tone="extreme"
          text="This check-in was not saved."
          action={{ label: "Retry", onPress: () => save.mutate(answers) }}
        />
      ) : null}
      {triage(answers) === "cool" ? (
        <>
          <StateMessage
            icon="clock"
            tone="high"
            title="Cool down now"
            text="This may be heat exhaustion. Check in again in 30 minutes."
          />
          <ExhaustionSteps />
          <AccessNotice kind="recheck" />
        </>
      ) : (
        <StateMessage
          icon="check"
          tone="low"
          title="Good to hear"
          text="Check in again if anything changes."
        />
      )}
      <Button large label="Done" onPress={navigation.goBack} />
    </Screen>
  );
}
