// Compiled from UK and Australian government travel advice and EmergencyNumberAPI (ODbL).
// 112 is not the default everywhere: in some countries it is the police, or nothing.
const COUNTRIES_BY_NUMBER: [number: string, countryCodes: string][] = [
  ["112", "AO AX BE BG BI BT CM CY CZ DE DK EE ES FI FO FR GE GL GR HR HU IE IN IS"],
  ["112", "KW LS LT LU MC MD MT NA NG NL PT RE RO RU RW SE SI TR TZ YT"],
  ["911", "AI AS AW BM BQ BS BZ CA CR DO EC FJ FM GU HN JO KN KY LC LR MS MX PA PH"],
  ["911", "PR PW PY SV SX TC US UY VC VE VG VI WS"],
  ["999", "AG BD BH DM FK GB GI HK IM JE KE MO MU MY PL QA SC SD SH SO SS TV UG ZW"],
  ["15", "GF GP ML MQ NC NE PF PM SN WF"],
  ["103", "AM AZ BY KG KZ MN TJ UA UZ"],
  ["118", "BJ BO ID IT SM VA"],
  ["117", "CF GA MG MZ SL"],
  ["111", "NR NZ PG SB"],
  ["119", "JP KH KR TW"],
  ["101", "IL MR PS"],
  ["110", "JM SY TL"],
  ["113", "LV NO SR"],
  ["115", "IR VN VU"],
  ["116", "AD GM HT"],
  ["123", "CO EG GT"],
  ["144", "AT CH LI"],
  ["194", "MK RS XK"],
  ["998", "AE CK MW"],
  ["102", "MV NP"],
  ["124", "BA ME"],
  ["150", "EH MA"],
  ["192", "BR MM"],
  ["997", "BW SA"],
  ["000", "AU"],
  ["03", "TM"],
  ["10177", "ZA"],
  ["1021", "DZ"],
  ["104", "CU"],
  ["106", "PE"],
  ["107", "AR"],
  ["1122", "PK"],
  ["114", "ER"],
  ["1195", "LA"],
  ["120", "CN"],
  ["1212", "TD"],
  ["122", "IQ"],
  ["127", "AL"],
  ["128", "NI"],
  ["130", "CV"],
  ["131", "CL"],
  ["1313", "GW"],
  ["140", "LB"],
  ["1415", "LY"],
  ["155", "SK"],
  ["1669", "TH"],
  ["18", "BF"],
  ["185", "CI"],
  ["190", "TN"],
  ["191", "YE"],
  ["193", "GH"],
  ["1990", "LK"],
  ["3101", "GQ"],
  ["4100", "NU"],
  ["434", "GD"],
  ["511", "BB"],
  ["811", "TT"],
  ["8200", "TG"],
  ["907", "ET"],
  ["912", "CW"],
  ["913", "GY"],
  ["933", "TO"],
  ["977", "SZ"],
  ["991", "BN"],
  ["992", "ZM"],
  ["994", "KI"],
  ["995", "SG"],
  ["9999", "OM"],
];

const FALLBACK_NUMBER = "112";

/** The number that reaches an ambulance in a country, by its ISO 3166 code. */
export function ambulanceNumber(countryCode: string | null): string {
  return listedNumber(countryCode) ?? FALLBACK_NUMBER;
}

export function hasAmbulanceNumber(countryCode: string | null): boolean {
  return listedNumber(countryCode) !== undefined;
}

function listedNumber(countryCode: string | null): string | undefined {
  const code = countryCode?.toUpperCase() ?? "";
  return COUNTRIES_BY_NUMBER.find(([, codes]) => codes.split(" ").includes(code))?.[0];
}
