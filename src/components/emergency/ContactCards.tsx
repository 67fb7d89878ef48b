import type { ReactNode } from "react";
import { View } from "react-native";
import { Button } from "@/components/ui/Button";
import { Card, CardTitle } from "@/components/ui/Card";
import { Notice } from "@/components/ui/Notice";
import { useAction } from "@/hooks/use-action";
import { useCall } from "@/hooks/use-call";
import { useSettings } from "@/hooks/use-settings";
import { useWhereabouts } from "@/hooks/use-whereabouts";
import { textLink } from "@/lib/emergency/links";
import { helpMessage } from "@/lib/emergency/whereabouts";
import { layout } from "@/theme";

export function ContactCards(): ReactNode {
  const { contacts } = useSettings("emergency");
  const { whereabouts } = useWhereabouts();
  const call = useCall();
  const text = useAction(
    (app, phone: string) => app.phone.openUrl(textLink(phone, helpMessage(whereabouts))),
    "Couldn't open messages",
  );
  if (contacts.length === 0) {
    return (
      <Notice
        icon="users"
        text="Contacts that you add in Settings can be called or texted from here."
      />
    );
  }

  return contacts.map(({ id, label, phone }) => (
    <Card key={id}>
      <CardTitle icon="user" title={label} detail={phone} />
      <View style={layout.wrap}>
        <Button
          grow
          large
          icon="phone"
          label="Call"
          aria-label={`Call ${label}`}
          onPress={() => call.mutate(phone)}
        />
        <Button
          grow
          large
          look="soft"
          icon="message-square"
          label="Text"
          aria-label={`Text ${label}`}
          onPress={() => text.mutate(phone)}
        />
      </View>
    </Card>
  ));
}
