import { Directory, File, Paths } from "expo-file-system";
import { printToFileAsync } from "expo-print";
import { shareAsync } from "expo-sharing";
import type { ReportService } from "../services";

// Where expo-print writes, so a print that answered too late is cleared with the rest.
const PRINT_FOLDER = "Print";

export const reports: ReportService = {
  print: async (html, { width, height, margin }, fileName) => {
    // iOS takes these margins. Android takes the page's CSS, and would follow the system's text size.
    const margins = { top: margin, right: margin, bottom: margin, left: margin };
    const { uri } = await printToFileAsync({ html, width, height, margins, textZoom: 100 });
    if (!uri) throw new Error("Printing ended without a file");

    const file = new File(uri);
    file.rename(fileName);
    return file.uri;
  },
  share: (uri) => shareAsync(uri, { mimeType: "application/pdf", UTI: "com.adobe.pdf" }),
  removeAll: async () => {
    const folder = new Directory(Paths.cache, PRINT_FOLDER);
    if (folder.exists) folder.delete();
  },
};
