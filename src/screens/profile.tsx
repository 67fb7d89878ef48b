import { useNavigation, usePreventRemove, type NavigationAction } from "@react-navigation/native";
import { useEffect, useState, type ReactNode } from "react";
import { FormScreen } from "@/components/frame/FormScreen";
import { ProfileQuestions } from "@/components/settings/ProfileQuestions";
import { Button } from "@/components/ui/Button";
import { ConfirmSheet } from "@/components/ui/ConfirmSheet";
import { useAction } from "@/hooks/use-action";
import { useProfileForm } from "@/hooks/use-profile-form";
import { saveProfile } from "@/lib/profile/save-profile";

export function ProfileScreen(): ReactNode {
  const navigation = useNavigation();
  const form = useProfileForm();
  const { mutate: save, isSuccess: isSaved } = useAction(saveProfile);
  const [leaving, setLeaving] = useState<NavigationAction | null>(null);

  usePreventRemove(form.formState.isDirty && !isSaved, ({ data }) => setLeaving(data.action));
  useEffect(() => {
    if (isSaved) navigation.goBack();
  }, [isSaved, navigation]);

  return (
    <FormScreen
      title="Profile"
      action={<Button large label="Save" onPress={form.handleSubmit((answers) => save(answers))} />}
    >
      <ProfileQuestions alwaysAskLimit form={form} />
      {leaving ? (
        <ConfirmSheet
          title="Discard your changes?"
          text="Your profile will stay as it was."
          confirmLabel="Discard"
          onConfirm={() => navigation.dispatch(leaving)}
          onClose={() => setLeaving(null)}
        />
      ) : null}
    </FormScreen>
  );
}
