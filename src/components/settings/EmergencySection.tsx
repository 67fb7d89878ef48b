import { useState, type ReactNode } from "react";
import { List } from "@/components/ui/List";
import { RemoveButton } from "@/components/ui/RemoveButton";
import { Row } from "@/components/ui/Row";
import { useAction } from "@/hooks/use-action";
import { useSettings } from "@/hooks/use-settings";
import { removeContact, type ContactDraft } from "@/lib/emergency/emergency-setting";
import { ContactSheet, OwnNumberSheet } from "./PhoneSheets";

export function EmergencySection(): ReactNode {
  const { ownNumber, contacts } = useSettings("emergency");
  const remove = useAction(removeContact, "Couldn't remove that contact");
  const [isEditingNumber, setIsEditingNumber] = useState(false);
  const [draft, setDraft] = useState<ContactDraft | null>(null);

  return (
    <>
      <List title="Emergency">
        <Row
          icon="phone-call"
          tone="extreme"
          title="Number to call"
          value={ownNumber ?? "Automatic"}
          onPress={() => setIsEditingNumber(true)}
        />
        {contacts.map((contact) => (
          <Row
            key={contact.id}
            icon="user"
            title={contact.label}
            detail={contact.phone}
            onPress={() => setDraft(contact)}
            accessory={
              <RemoveButton
                what={contact.label}
                consequence="They will no longer be on the Emergency screen."
                onRemove={() => remove.mutate(contact.id)}
              />
            }
          />
        ))}
        <Row
          icon="user-plus"
          title="Add a contact"
          onPress={() => setDraft({ label: "", phone: "" })}
        />
      </List>
      {isEditingNumber ? (
        <OwnNumberSheet ownNumber={ownNumber} onClose={() => setIsEditingNumber(false)} />
      ) : null}
      {draft ? <ContactSheet draft={draft} onClose={() => setDraft(null)} /> : null}
    </>
  );
}
