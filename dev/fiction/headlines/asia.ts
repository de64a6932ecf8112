import type { ReportRow } from '../outlets';

// prettier-ignore
export const ASIA_REPORTS: ReportRow[] = [
  // South Asia
  [8.8, 'france24-asia-pacific', 'Roadside bomb kills 6 police officers near Quetta', 'The officers were escorting a vaccination team.'],
  [10.5, 'cna', 'Six police officers killed by roadside bomb near Quetta'],
  [40, 'cna', 'Garment workers clash with police in Dhaka wage protest', 'About 60 factories have suspended production.'],
  [58, 'un-news', 'Earthquake destroys hundreds of homes near Herat', 'Families are sleeping outdoors in freezing weather.'],
  [78.5, 'dw', 'Troops exchange fire across the border in Kashmir', 'Villagers spent the night in shelters. No casualties were reported.'],
  [99.2, 'npr', 'Suicide bombing at Peshawar checkpoint kills 5', 'Guards stopped the attacker outside a court complex.'],
  [126, 'gdelt', 'Curfew imposed in Kathmandu after protests turn violent'],
  [132.5, 'france24-asia-pacific', 'Gunmen kill three villagers in Manipur', 'Mobile internet has been suspended in two districts.'],
  [149, 'france24-asia-pacific', 'Militants attack army post in North Waziristan, killing 4'],

  // Southeast Asia
  [8.4, 'cna', 'Thousands protest in Bangkok to demand early election'],
  [46.5, 'dvb', 'Air strike on village school in Sagaing kills 13', 'Residents said a single jet dropped two bombs during morning lessons.'],
  [48.2, 'france24-asia-pacific', 'Thirteen killed in air strike on Sagaing village school'],
  [84, 'dvb', 'Resistance fighters ambush convoy on road to Mandalay', 'The highway was closed for most of the day.'],
  [99, 'cna', 'Bomb wounds four rangers in Narathiwat'],
  [117, 'dvb', 'Shelling displaces 5,000 around Sittwe', 'Monasteries are sheltering most of the new arrivals.'],
  [157, 'dvb', 'Heavy fighting closes border crossing at Myawaddy', 'Hundreds of lorries are stranded on both sides.'],

  // South China Sea
  [18.5, 'cna', 'Two sailors wounded in naval clash near Second Thomas Shoal', 'Each government blames the other for a collision during a supply run.'],
  [20.5, 'usni', 'Naval clash at Second Thomas Shoal leaves two sailors wounded'],
  [51, 'france24-asia-pacific', 'Fishing crews protest outside consulate in Manila'],
  [76.8, 'naval-news', 'Warship fires warning shots near Scarborough Shoal', 'Fishing boats left the area, and no one was hurt.'],
  [112.5, 'defense-news', 'Four navies begin live-fire drills in South China Sea', 'Eleven ships are taking part over six days.'],
  [139, 'twz', 'Fighter jet fires flares near patrol plane over South China Sea', 'The aircraft passed within 30 metres of each other.'],

  // Taiwan Strait
  [0.35, 'cna', 'Strong earthquake shakes Hualien, halting trains on east coast', 'Buildings swayed in the capital for about a minute. No tsunami warning was issued.'],
  [0.45, 'france24-asia-pacific', 'Trains halted as strong earthquake strikes off Hualien', 'Rockfalls have closed the coastal highway.'],
  [0.55, 'npr', 'Strong earthquake off Hualien injures 12 and halts trains'],
  [12.5, 'defense-news', 'Live-fire drills close shipping lanes in Taiwan Strait', 'Three exclusion zones are in force until Monday.'],
  [42, 'cna', 'Taiwan scrambles jets as 34 warplanes cross median line', 'It is the highest daily count in two months.'],
  [80.6, 'twz', 'Troops shoot down surveillance drone over Kinmen', 'The drone had circled a radar site for 20 minutes.'],
  [104.8, 'usni', 'Warships stage blockade drills south of Kaohsiung', 'Merchant ships were told to keep 30 nautical miles away.'],
  [133, 'gdelt', 'Thousands protest in Taipei over defence budget freeze'],
  [151, 'naval-news', 'Warships enter restricted waters off Kinmen'],

  // Korean Peninsula
  [44, 'yonhap', 'North Korea fires two ballistic missiles from Wonsan', 'Both flew about 350 kilometres before falling into the sea.'],
  [45.5, 'dw', 'Two ballistic missiles fired from Wonsan by North Korea'],
  [78, 'yonhap', 'Troops fire warning shots after soldiers cross border near Paju', 'The group returned north within minutes.'],
  [109, 'yonhap', 'Medical staff protest in Seoul against hospital reform'],
  [156, 'yonhap', 'Wildfire near Gangneung forces 800 to evacuate', 'Dry winds pushed the fire towards the coast.'],

  // Outside the theaters
  [2.6, 'cna', 'Bushfire destroys 40 homes west of Melbourne', 'Temperatures reached 44 degrees. Three towns have been told to leave.'],
  [4.9, 'npr', 'Towns evacuated as bushfire destroys homes west of Melbourne'],
  [44.5, 'france24-asia-pacific', 'Floods displace 41,000 around Semarang', 'A river embankment failed in two places.'],
  [80, 'cna', 'Moderate earthquake rattles Sendai, no damage reported'],
  [110, 'france24-asia-pacific', 'Earthquake kills 7 and damages hospital in Palu', 'Patients are being treated in tents in the car park.'],
  [111.5, 'un-news', 'Seven dead, hospital damaged after Palu earthquake'],
  [138, 'npr', 'Riots break out in Port Moresby after payroll error'],
];
