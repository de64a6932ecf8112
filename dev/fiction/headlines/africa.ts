import type { ReportRow } from '../outlets';

// prettier-ignore
export const AFRICA_REPORTS: ReportRow[] = [
  // Sudan
  [2.1, 'un-news', 'Shelling kills 23 at El Obeid market as aid convoys stall', 'Forty lorries of food have waited outside the city for nine days. The main hospital is treating more than 80 wounded.'],
  [2.8, 'dabanga', 'El Obeid market shelling leaves 23 dead, doctors say', 'Traders said five shells landed within minutes.'],
  [3.9, 'africanews', 'At least 23 killed in shelling of market in El Obeid'],
  [5.1, 'france24', 'Dozens killed or wounded as shelling hits El Obeid market', 'Phone and internet links to the city are down.'],
  [9.5, 'dabanga', 'Drone strike hits power station in Omdurman', 'Most of the capital lost electricity and running water.'],
  [15, 'dabanga', 'Gunmen kill 15 in raid on village near Nyala', 'Survivors said the attackers took livestock and burned grain stores.'],
  [20, 'un-news', 'Fighting around Kadugli forces 12,000 to flee', 'Most are walking north without food or shelter.'],
  [24.8, 'dabanga', 'Drone strike on Dilling clinic kills 17', 'It was the last clinic in the town with a working operating room.'],
  [25.7, 'un-news', 'Seventeen killed in drone strike on clinic in Dilling, South Kordofan', 'Three health workers are among the dead.'],
  [28.2, 'dabanga', 'Paramilitary attack on villages in North Kordofan kills 31', 'Survivors walked for two days to reach the nearest town.'],
  [31.8, 'npr', 'Shelling kills 8 at displacement camp in West Darfur'],
  [35, 'dabanga', 'Air strike on El Fasher water point kills 9'],
  [39.5, 'dabanga', 'Drone attack kills four at fuel depot in Atbara', 'The fire was brought under control by morning.'],
  [43.5, 'africanews', 'Gunmen kill 12 traders in ambush near Bentiu', 'Drivers are refusing to use the road without an escort.'],
  [47, 'un-news', 'Cholera outbreak spreads in camps around Kosti', 'Clinics have recorded 640 cases in a week.'],
  [54.5, 'dabanga', 'Landmine blast kills three farmers near Wad Madani', 'They had returned to their land a week earlier.'],
  [59, 'africanews', 'Armed clashes near Malakal close river route', 'Barges carrying relief supplies have turned back.'],
  [72.5, 'dabanga', 'Air defences intercept drones over Port Sudan', 'Flights were suspended for three hours.'],
  [93, 'dabanga', 'Aid convoy ambushed in North Darfur, two drivers killed', 'Five of the eleven lorries were burned.'],
  [118, 'dabanga', 'Residents protest in Kassala over bread prices'],
  [141, 'dabanga', 'Artillery fire damages hospital in South Kordofan', 'The maternity ward has moved to a school.'],
  [158, 'africanews', 'Gunmen kill 18 in cattle raid in Jonglei'],

  // Sahel
  [4.2, 'africanews', 'Militants kill 19 soldiers in attack on base near Djibo', 'Attackers on motorcycles struck from three sides at dawn, security sources said.'],
  [5.8, 'france24', 'Attack on army base near Djibo leaves 19 soldiers dead', 'The town has been under blockade for months.'],
  [12, 'africanews', 'Gunmen abduct 40 villagers in Zamfara', 'Most of those taken were working in the fields.'],
  [18, 'dw', 'Fuel convoy ambushed by militants on road to Bamako', 'About 30 tankers were set on fire, deepening shortages in the capital.'],
  [24.2, 'africanews', 'Gunmen kill 26 at weekly market near Mopti', 'Traders said the attackers arrived as the stalls were closing.'],
  [26.1, 'dw', 'Attack by gunmen on market near Mopti leaves 26 dead'],
  [33.2, 'un-news', 'Militants kill 14 fishermen in raid near Diffa', 'About 3,000 people have left the lakeside villages.'],
  [36, 'un-news', 'Suicide bombing kills 12 at Maiduguri bus park', 'Humanitarian flights have been paused for a day.'],
  [44.2, 'france24', 'Mortar fire kills two near Timbuktu airport', 'Civilian flights have been suspended.'],
  [51, 'africanews', 'Police disperse opposition protest in Conakry with tear gas'],
  [60.5, 'africanews', 'Armed herders kill nine in overnight attack in Benue'],
  [71, 'gdelt', 'Roadside bomb kills five traders near Gao'],
  [99, 'africanews', 'Gunmen attack village in Tillaberi, killing 11', 'The survivors have fled across the river.'],
  [127, 'france24', 'Students clash with police in Dakar over unpaid grants', 'The main campus is closed until further notice.'],
  [151, 'africanews', 'Drone strike hits rebel camp north of Kidal'],

  // Central Africa
  [11.5, 'africanews', 'Rebels seize mining town in South Kivu after two days of fighting', 'Government troops have withdrawn towards the lake.'],
  [29, 'un-news', 'Militia attack on displacement camp in Ituri kills 16', 'Peacekeepers reached the site two hours later.'],
  [30.5, 'france24', 'Sixteen killed as militia attacks Ituri displacement camp'],
  [64, 'africanews', 'Landslide buries homes in Bukavu after heavy rain', 'Eleven people are missing.'],
  [106, 'gdelt', 'Opposition supporters protest in Kinshasa over election delay'],
  [134, 'africanews', 'Mortar fire wounds seven on the outskirts of Goma'],

  // Outside the theaters
  [4, 'un-news', 'Cyclone makes landfall near Beira with 165 km/h winds', 'About 90,000 people moved to shelters before the storm. Rivers are expected to peak in two days.'],
  [5.3, 'africanews', 'Thousands evacuated as cyclone makes landfall near Beira', 'The port and airport are closed.'],
  [23, 'africanews', 'Police fire tear gas at tax protest in Tunis'],
  [81, 'dw', 'Wildfire forces evacuations on the edge of Cape Town', 'Strong winds grounded helicopters for most of the afternoon.'],
  [129, 'africanews', 'Floods kill 14 in Madagascar', 'The main road to the east coast is cut in three places.'],
];
