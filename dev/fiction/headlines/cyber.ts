import type { ReportRow } from '../outlets';

// prettier-ignore
export const CYBER_REPORTS: ReportRow[] = [
  [0.8, 'bleepingcomputer', 'Ransomware attack halts container terminal in Rotterdam', 'Gate systems have been offline since the early shift, and lorries are being turned away.'],
  [1.6, 'the-record', 'Rotterdam container terminal shut down by ransomware attack', 'The operator says its cranes were not affected.'],
  [2.4, 'dw', 'Lorries queue at Rotterdam terminal after ransomware attack'],
  [4.4, 'bleepingcomputer', 'Hackers exploit zero-day flaw in widely used VPN gateways', 'A patch is not yet available. Administrators are advised to disable the web portal.'],
  [9.2, 'the-record', 'DDoS attack knocks government portals offline in Estonia', 'Tax and health services were unreachable for three hours.'],
  [21.5, 'bleepingcomputer', 'Hospitals in Toronto divert ambulances after cyberattack', 'Staff at four sites have gone back to paper records.'],
  [23.5, 'npr', 'Cyberattack forces Toronto hospitals to divert ambulances'],
  [28.8, 'bleepingcomputer', 'Data breach at Australia pension fund exposes 2 million records', 'Names, addresses and tax numbers were taken.'],
  [35.5, 'the-record', 'Wiper malware hits regional power distributor in Lviv', 'Billing systems were erased, but the grid kept running.'],
  [36.5, 'the-record', 'State-backed hackers breach chip suppliers in Taiwan', 'Researchers say the intruders had access for eleven months.'],
  [42.5, 'bleepingcomputer', 'New botnet infects 300,000 home routers'],
  [53.5, 'the-record', 'Cyberattack disrupts rail ticketing across Poland', 'Passengers were allowed to pay on board without a surcharge.'],
  [60, 'bleepingcomputer', 'Ransomware gang leaks court files stolen in Brazil'],
  [70.5, 'the-record', 'Hackers steal $48 million from crypto exchange in Seoul', 'Withdrawals are frozen while the wallets are audited.'],
  [84, 'bleepingcomputer', 'Malicious packages steal developer tokens in supply chain attack', 'The packages were downloaded 90,000 times before removal.'],
  [98, 'the-record', 'Hackers target water utility control systems in Texas', 'Operators switched two treatment plants to manual control.'],
  [115, 'the-record', 'Spyware found on phones of journalists in Italy'],
  [128, 'bleepingcomputer', 'Cyberattack stops production at car parts plant in Nagoya', 'Two assembly lines that depend on it have also paused.'],
  [142, 'the-record', 'Phishing campaign targets energy ministry staff in Kuwait'],
  [157, 'bleepingcomputer', 'Ransomware attack takes city services offline in Johannesburg', 'Residents cannot pay bills or report faults online.'],
];
