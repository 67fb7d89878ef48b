import { zodResolver } from "@hookform/resolvers/zod";
import type { ReactNode } from "react";
import { useForm } from "react-hook-form";
import { FormSheet } from "@/components/forms/FormSheet";
import { FormTextField } from "@/components/forms/FormTextField";
import { Button } from "@/components/ui/Button";
import { Text } from "@/components/ui/Text";
import { useAction } from "@/hooks/use-action";
import { saveContact, saveOwnNumber, type ContactDraft } from "@/lib/emergency/emergency-setting";
import {
  contactForm,
  MAX_LABEL_LENGTH,
  MAX_PHONE_LENGTH,
  ownNumberForm,
} from "@/lib/emergency/phone-forms";

// The field takes more than is kept, so that a pasted number is tidied and never cut short.
const PHONE_FIELD = {
  inputMode: "tel",
  maxLength: 40,
  hint: `Up to ${MAX_PHONE_LENGTH} digits and spaces`,
} as const;

export function ContactSheet({
  draft,
  onClose,
}: {
  draft: ContactDraft;
  onClose: () => void;
}): ReactNode {
  const { id, label, phone } = draft;
  const save = useAction(saveContact);
  const form = useForm({ defaultValues: { label, phone }, resolver: zodResolver(contactForm) });
  return (
    <FormSheet
      title={id ? "Edit contact" : "Add a contact"}
      form={form}
      focusOn={id ? undefined : "label"}
      onSave={(contact) => save.mutateAsync({ ...contact, id })}
      onClose={onClose}
    >
      <FormTextField
        control={form.control}
        name="label"
        label="Name"
        maxLength={MAX_LABEL_LENGTH}
        autoCapitalize="words"
      />
      <FormTextField control={form.control} name="phone" label="Phone number" {...PHONE_FIELD} />
    </FormSheet>
  );
}

export function OwnNumberSheet({
  ownNumber,
  onClose,
}: {
  ownNumber: string | null;
  onClose: () => void;
}): ReactNode {
  const save = useAction(saveOwnNumber);
  const form = useForm({
    defaultValues: { ownNumber: ownNumber ?? "" },
    resolver: zodResolver(ownNumberForm),
  });
  return (
    <FormSheet title="Emergency number" form={form} onSave={save.mutateAsync} onClose={onClose}>
      <FormTextField
        control={form.control}
        name="ownNumber"
        label="Number to call instead"
        {...PHONE_FIELD}
      />
      <Text ink="neutral">
        Such as a site medic's. Leave it empty for the ambulance number of the country you are in.
      </Text>
      {ownNumber ? (
        <Button
          look="soft"
          label="Back to automatic"
          onPress={() => save.mutate({ ownNumber: null }, { onSuccess: onClose })}
        />
      ) : null}
    </FormSheet>
  );
}
