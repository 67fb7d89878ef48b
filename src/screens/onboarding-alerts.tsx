import type { ReactNode } from "react";
import { FormScreen } from "@/components/frame/FormScreen";
import { StepIntro } from "@/components/onboarding/StepIntro";
import { Button } from "@/components/ui/Button";
import { List } from "@/components/ui/List";
import { Row } from "@/components/ui/Row";
import { useAction } from "@/hooks/use-action";
import { finishOnboarding } from "@/lib/profile/save-profile";
import { askForNotifications } from "@/lib/reminders/edit-reminders";

export function OnboardingAlertsScreen(): ReactNode {
  const ask = useAction(askForNotifications);
  const finish = useAction(finishOnboarding);
  const actions = (
    <>
      <Button
        large
        label="Allow notifications"
        busy={ask.isPending}
        onPress={() => ask.mutate(undefined, { onSettled: () => finish.mutate() })}
      />
      <Button look="soft" label="Not now" onPress={finish.mutate} />
    </>
  );
  return (
    <FormScreen title="Reminders" action={actions}>
      <StepIntro
        step={3}
        text="Noonshade can nudge you when it matters. You can change this in Settings."
      />
      <List>
        <Row
          icon="droplet"
          tone="water"
          title="Water"
          detail="Only when you fall behind your goal"
        />
        <Row
          icon="sun"
          tone="high"
          title="Heat"
          detail="An hour before a forecast turns dangerous"
        />
        <Row icon="moon" title="Quiet at night" detail="No reminders while you sleep" />
      </List>
    </FormScreen>
  );
}
