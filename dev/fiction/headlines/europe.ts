import type { ReportRow } from '../outlets';

// prettier-ignore
export const EUROPE_REPORTS: ReportRow[] = [
  // Eastern Europe
  [0.2, 'dw', 'Overnight drone strikes cut power across Odesa port district', 'Two substations and a grain terminal were hit shortly after 2 a.m., the regional administration said. About 140,000 homes are without electricity.'],
  [0.6, 'kyiv-independent', 'Drone strikes on Odesa port district kill 4, cut power', 'Rescuers pulled three survivors from a dormitory beside the docks.'],
  [0.9, 'france24', 'Odesa port district without power after deadly drone strikes', 'Water pumps and hospitals have switched to generators.'],
  [1.4, 'cna', 'Four killed as drones strike Odesa port and power grid overnight'],
  [2.2, 'npr', 'Drone strikes leave much of Odesa without power and halt its port', 'Loading has stopped at two of the three grain berths.'],
  [3.1, 'gdelt', 'Power cut in Odesa as overnight drone attack hits port'],
  [5.5, 'kyiv-independent', 'Glide bomb hits apartment block in Kharkiv, killing 6', 'Part of the nine-storey building collapsed. Search teams are still working through the rubble.'],
  [6.8, 'dw', 'Six killed as glide bomb hits Kharkiv apartment block', 'The city has declared a day of mourning.'],
  [10, 'kyiv-independent', 'Artillery fire wounds three utility workers in Kherson', 'The crew was repairing a heating main near the river bank.'],
  [14, 'france24', 'Drone attack sets fuel depot ablaze near Belgorod', 'The governor said four tanks burned and a nearby village was evacuated.'],
  [19, 'dw', 'Thousands protest in Tbilisi against broadcasting bill', 'Marchers filled the avenue outside parliament for a fourth night.'],
  [27, 'kyiv-independent', 'Heavy fighting reported on the approaches to Kramatorsk', 'The general staff counted 41 assaults in the sector in one day.'],
  [33, 'kyiv-independent', 'Missile strike damages rail depot in Dnipro', 'Eastbound trains are running up to five hours late.'],
  [34.5, 'france24', 'Dnipro rail depot damaged in missile strike, trains delayed'],
  [41, 'un-news', 'Shelling forces evacuation of border villages in Sumy', 'About 2,300 people have registered at transit centres since the weekend.'],
  [49, 'kyiv-independent', 'Air defences shoot down 38 drones over Kyiv', 'Falling debris started fires in two districts.'],
  [56, 'dw', 'Police fire tear gas at student protest in Belgrade', 'Organisers said 30 people were detained near the law faculty.'],
  [63, 'naval-news', 'Sea drone attack damages patrol boat off Sevastopol', 'Satellite pictures show the vessel under tow.'],
  [74, 'kyiv-independent', 'Rocket attack on Zaporizhzhia market kills 9', 'The market was crowded with morning shoppers, the mayor said.'],
  [75.5, 'npr', 'Nine killed in rocket attack on a market in Zaporizhzhia', 'Hospitals have appealed for blood donors.'],
  [77, 'cna', 'Zaporizhzhia market hit by rocket attack, nine dead'],
  [88, 'france24', 'Farmers block border crossing in Moldova in protest over fuel tax'],
  [97, 'kyiv-independent', 'Drone strike hits gas compressor station near Poltava', 'The operator said supplies to households were not interrupted.'],
  [108, 'gdelt', 'Refinery near Ryazan halts output after drone attack'],
  [119, 'kyiv-independent', 'Shelling kills two farmers outside Nikopol', 'The district has come under fire on 19 of the past 20 days.'],
  [131, 'dw', 'Missile barrage targets heating plants in Chernihiv', 'Schools have opened as warming centres in temperatures of minus 12.'],
  [143, 'un-news', 'Landmine blast injures four deminers near Mykolaiv', 'The team was clearing an irrigation canal.'],
  [152, 'kyiv-independent', 'Troops repel armoured assault north of Kupiansk'],
  [161, 'france24', 'Blizzard cuts off dozens of villages in Romania', 'Drifts of two metres have closed three national roads.'],

  // Baltic
  [30, 'dw', 'Sabotage suspected after undersea cable is cut in Gulf of Finland', 'Coast guards boarded a freighter that had slowed over the cable route.'],
  [32, 'naval-news', 'Freighter boarded over suspected sabotage of Gulf of Finland cable'],
  [69, 'twz', 'Fighter jets intercept two bombers over Baltic Sea', 'The aircraft flew without transponders or a flight plan.'],
  [116, 'france24', 'Military drone violates Latvia airspace and crashes in forest', 'Engineers removed the wreckage overnight.'],
  [139, 'gdelt', 'Teachers protest in Vilnius over delayed pay rise'],

  // Outside the theaters
  [7.5, 'france24', 'Riot police clash with pension protesters in Marseille', 'The port and two refineries were blocked for most of the day.'],
  [21, 'dw', 'Storm floods coastal towns in Portugal, hundreds evacuated', 'Waves of nine metres broke over sea walls at high tide.'],
  [58, 'npr', 'Volcano eruption closes airport in Catania', 'Ash fell on the runway for six hours.'],
  [104, 'dw', 'Avalanche kills three skiers in Switzerland', 'The warning level was the second highest on the scale.'],
  [147, 'france24', 'Thousands march in Madrid to protest against rising rents'],
];
