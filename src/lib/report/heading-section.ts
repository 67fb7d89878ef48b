import { escape } from "html-escaper";
import { profileSummary } from "../profile/profile-wording";
import { formatDate } from "../time/time-wording";
import type { Report } from "./report";

export function headingSection({ name, made, days, profile }: Report): string {
  const dates = days.map((day) => formatDate(day.dateKey, "long"));
  const range = dates.length > 1 ? `${dates[0]} – ${dates.at(-1)}` : dates[0];
  return `
    <header>
      <div>
        <h1>Noonshade heat diary</h1>
        ${name ? `<p class="name">${escape(name)}</p>` : ""}
      </div>
      <p class="dates"><b>${range}</b><small>Made ${formatDate(made.dateKey, "long")}, ${made.time}</small></p>
    </header>
    ${profile ? `<p><b>Profile:</b> ${profileSummary(profile)}</p>` : ""}`;
}
