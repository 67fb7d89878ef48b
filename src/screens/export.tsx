import { useState, type ReactNode } from "react";
import { ExportDayList } from "@/components/diary/ExportDayList";
import { FormScreen } from "@/components/frame/FormScreen";
import { Button } from "@/components/ui/Button";
import { List } from "@/components/ui/List";
import { Notice } from "@/components/ui/Notice";
import { SwitchRow } from "@/components/ui/SwitchRow";
import { Text } from "@/components/ui/Text";
import { TextField } from "@/components/ui/TextField";
import { useAction } from "@/hooks/use-action";
import { useToday } from "@/hooks/use-now";
import { useSetting } from "@/hooks/use-settings";
import { useToggled } from "@/hooks/use-toggled";
import { profileSummary } from "@/lib/profile/profile-wording";
import { shareReport } from "@/lib/report/share-report";
import type { DateKey } from "@/lib/time/local-time";
import { weekEnding } from "@/lib/time/week";

const FAILURE = "Couldn't create report";
const MAX_NAME_LENGTH = 60;

export function ExportScreen(): ReactNode {
  const share = useAction(shareReport, FAILURE);
  const [name, setName] = useState("");
  const [includeProfile, setIncludeProfile] = useState(true);
  const [leftOut, toggleDay] = useToggled<DateKey>();
  const dateKeys = weekEnding(useToday()).filter((dateKey) => !leftOut.includes(dateKey));

  const action = (
    <>
      {share.isError ? <Notice icon="alert-circle" tone="extreme" text={FAILURE} /> : null}
      {dateKeys.length === 0 ? <Notice text="Choose at least one day." /> : null}
      <Button
        large
        icon="share"
        label={share.isError ? "Retry" : "Create PDF"}
        busy={share.isPending}
        disabled={dateKeys.length === 0}
        onPress={() => share.mutate({ dateKeys, includeProfile, name })}
      />
    </>
  );
  return (
    <FormScreen title="Export preview" action={action}>
      <Text>
        One page for a doctor or family: a table and a chart of the days below, with any check-ins.
      </Text>
      <TextField
        label="Whose report is it? (optional)"
        value={name}
        onChangeText={setName}
        maxLength={MAX_NAME_LENGTH}
        autoCapitalize="words"
      />
      <List>
        <SwitchRow
          title="Include profile"
          detail={useSetting("profile", profileSummary)}
          value={includeProfile}
          onChange={setIncludeProfile}
        />
      </List>
      <ExportDayList chosen={dateKeys} onToggle={toggleDay} />
    </FormScreen>
  );
}
