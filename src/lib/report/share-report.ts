import pTimeout from "p-timeout";
import { allCheckIns } from "../db/check-ins";
import { allDays } from "../db/days";
import { dayFrom } from "../diary/day";
import { watchForWipe } from "../privacy/watch-for-wipe";
import type { Runtime } from "../runtime";
import { SECOND } from "../time/durations";
import { stampOf, type DateKey } from "../time/local-time";
import { paperFor } from "./paper";
import { reportHtml } from "./report-html";

// Printing has no timeout of its own.
const PRINT_DEADLINE = 20 * SECOND;

type ReportChoices = { dateKeys: DateKey[]; includeProfile: boolean; name: string };

export async function shareReport(app: Runtime, choices: ReportChoices): Promise<void> {
  const wasWiped = watchForWipe(app);
  const uri = await pTimeout(printReport(app, choices), { milliseconds: PRINT_DEADLINE });
  if (wasWiped()) await app.reports.removeAll();
  else await app.reports.share(uri);
}

async function printReport(app: Runtime, choices: ReportChoices): Promise<string> {
  // Not removed straight after sharing, as the receiving app may read its file later.
  await app.reports.removeAll();

  const profile = app.settings.profile.getState();
  const made = stampOf(app.now());
  const paper = paperFor(app.phone.region());
  const stored = allDays(app.db);
  const html = reportHtml({
    name: choices.name.trim(),
    made,
    days: choices.dateKeys.map((dateKey) => dayFrom(stored, dateKey, profile)),
    checkIns: allCheckIns(app.db),
    profile: choices.includeProfile ? profile : null,
    units: profile.units,
    paper,
  });
  return app.reports.print(html, paper, `Noonshade-heat-diary-${made.dateKey}.pdf`);
}
