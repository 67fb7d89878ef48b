import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { FormScreen } from "@/components/frame/FormScreen";
import { StepIntro } from "@/components/onboarding/StepIntro";
import { ProfileQuestions } from "@/components/settings/ProfileQuestions";
import { UnitsChoice } from "@/components/settings/UnitsChoice";
import { Button } from "@/components/ui/Button";
import { useAction } from "@/hooks/use-action";
import type { ProfileForm } from "@/hooks/use-profile-form";
import { saveProfile } from "@/lib/profile/save-profile";

export function OnboardingProfileScreen({ form }: { form: ProfileForm }): ReactNode {
  const navigation = useNavigation();
  const save = useAction(saveProfile);
  const next = form.handleSubmit((answers) =>
    save.mutate(answers, { onSuccess: () => navigation.navigate("YourPlace") }),
  );

  return (
    <FormScreen title="About you" action={<Button large label="Continue" onPress={next} />}>
      <StepIntro step={1} text="Caring for someone? Answer for them." />
      <UnitsChoice onChange={(units) => save.mutate({ units })} />
      <ProfileQuestions form={form} />
    </FormScreen>
  );
}
