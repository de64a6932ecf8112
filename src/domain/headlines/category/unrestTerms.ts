import type { CategoryTerms } from './categoryTerms.types';

export const UNREST_TERMS: CategoryTerms = {
  decisive: `
    protests, protester+, protestor+, demonstrators, riot*, rioter+, unrest, teargas, teargassed
    tear gas/gassed/gases
    general/national/nationwide/labour/labor/wildcat/hunger/indefinite strike+
    rail/train/transport/transit/tube/metro/bus strike+
    taxi/port/dock/airline/postal/union/student/pay strike+
    workers/teachers/doctors/nurses/drivers/pilots/staff/unions/employees/miners/students strike
    farmers/lawyers/controllers/crew/truckers/dockers/traders/transporters strike
  `,
  strong: `
    tractors block*/choke*/jam+, call* off stoppage, national shutdown
    protest, protested, protesting, demonstrations, uprising+, civil/mass disobedience, sit ins
    demonstration/demonstrate+ in/against/outside/over, stage* sit in, march*/rally* against
    take/takes/took/taking to streets, take/takes/took/taking to the streets
    thousands/hundreds/students/farmers/workers march*/rally*/demonstrate*
    activists/supporters/crowds/people/women/residents march*/rally*/demonstrate*
    thousands/hundreds/students/farmers/workers block*/occupy*/storm*/blockade*
    activists/truckers/teachers/residents/miners block*/occupy*/storm*/blockade*
    students/youth/workers rise up, mass/massive/opposition rally/rallies/demonstration
    anti government/govt/austerity, antigovernment, yellow vest+
    storm/storms/stormed parliament/palace/ministry, school/road/highway/farmer/fuel blockades
    fill*/throng* streets, pour* into streets, pour* into the streets
    day of action/rage/anger/mobilisation/mobilization, thousands/students/workers/teachers demand
    crowd+/supporters/youths/dockers storm*/block*/torch*
    farmers/truckers/students/activists shut/seal, thousands call for/on, defy* protest ban
    crowd+/thousands/marchers defy*, in their thousands

    go/goes/going/went/are/remain on strike, industrial action, walkout+, work stoppage+, picket*
    strikers, striking workers/teachers/doctors/nurses/staff/miners, call* off/for strike+
    begin+/end*/suspend*/stage*/extend*/expand*/join*/avert*/call* strike, vote* to strike
    strike action/notice/grounds/looms/bites/ballot/vote/enters/ends, down* tools
    public sector strike+, hour/day strike, strike over pay/wages/pensions/jobs, walk* off the job
    bandh, hartal, shutterdown, shutter down, wheel jam
    communal/sectarian/ethnic/mob violence/clashes/attacks
    election/electoral/xenophobic/intercommunal violence/clashes/attacks
    urban/postelection/immigrant/migrant violence, pogrom+, lynch*, looting, looters
    mob+ attack/torch*/set+/storm*/burn*, clash*/scuffle* with police, police clash*/disperse*
    police fire/fires/fired on/at, police open* fire on, open* fire on crowd+/marchers
    rubber bullets, baton/lathi charge*, police use+/fire+ water, curfew+
    march/marches/marched in/through, sit in against/enters/outside, rally/rallies/rallied outside
    bang* pots, pot banging, rail roko, dharna, gherao, human chain, self immolation, work to rule
    strike paralyses/paralyzes/cancels/continues, stop+/halt+ work, days of strikes
    stay away strike, ghost town strike, sick out, go slow, caste/tribal/religious riots/violence
    prison/jail mutiny/uprising, warning/week/sympathy/rolling strike
    anti protest, political violence, post election violence, activists break/chain/disrupt/glue
    supporters vandalise/vandalize/clash, youths clash
    hunger striker+, election/protest killings/deaths/crackdown, by mob, by a mob
  `,
  moderate: `
    strike, strikes, striking, walk/walks/walked out/off, demonstration, demonstrate, rally, rallies
    march, marches, marchers, sit in, encampment+, chant*, agitation, revolt+, protest movement
    barricade*, roadblock+, block* road+/highway+/school+/traffic/motorway+, burn* tyres/tires, mob+
    loot, looted, ransack*, torch*, rampage, disorder, clashes, scuffles, molotov, petrol bomb+
    throw*/threw/hurl*/pelt* stones/rocks, stone pelting/throwing, crackdown+, crack/cracks down
    police brutality/violence, excessive force, water cannon+, pepper spray/balls, stun grenade+
    batons, police/officers deployed/deployment, deploy* police, halt+ service/services/deliveries
    shut/shuts/close/shutter shops, shops/bazaar+ shut/shuts/close, boil* over, turn* violent
    running battles, standoff with police, face*/square* off with, vent* anger/fury, mass arrests
    clampdown, effigy+, placards, slogans, hit/hits the streets, farmers demand
    refuse* to load/work/disperse, supporters converge/gather
    demos, descend* into violence/chaos, maintain/restore order
    student leader+, mobilisation, mobilization
  `,
  weak: `
    demand*, anger, angry, dissent, boycott*, vigil+, gather*, fill+, occupy*, blockade+, block
    stormed, standstill, paralyse*, paralyze*, clash, clashed, violent, violence, hurl*, pelt*
    arson, set/sets fire/alight/ablaze, set on fire, vandalise*, vandalize*, arrests, arrested
    detain*, disperse*, quell*, deploy*, restrictions, state of emergency, descend* on
    shut/shuts down, dump+, besiege*, heckle*, defy*, fury, curbs, break/breaks/broke up, face* off
    confront*, cut off, outrage, jam, surround*, grounded, call/calls for resignation, seal* off
    converge*, to quit/resign, turn* out
  `,
  setting: `
    police, student+, pupils, youths, activist+, opposition, supporters, crowd+, thousands, hundreds
    worker+, teachers, nurses, doctors, drivers, farmers, miners, merchants, shopkeepers, crews
    staff, lawyers, pilots, employees, indigenous, movement, streets, campus, nationwide, pay, wage+
    salary+, pension+, layoffs, austerity, subsidy+, cost of living, resignation, commuters, rail
    flights, trains, tractors, living costs, labor/labour/pension reform+, fuel prices, residents
    garment, truckers, traders, union, public transport, airport+, schools, security forces
    dockworkers, autoworkers, machinists, graduates, pensioners, retirees, roads, travel, services
    loyalists, parliament, bazaar, federal agents, fishermen, villagers, vendors, civil servants
    dockers, baristas, couriers, cleaners, attendants, seamen, midwives, lecturers, shopworkers
    highway+, motorway+
  `,
  typicalSetting: `
    gen z, student/youth/social/mass movement, youth/student led, tens of thousands
    riot/protest/unrest hit, unions, trade union+
  `,
  contrary: `
    ambassador, summon*, diplomatic, stocks, shares, equities, bitcoin, market+, dollar, wall street
    sales, suspects, trafficking, smuggling, campaign, candidate+, midterm+, runoff, votes, concede*
    endorse*, election win/victory/defeat/eve/rallies, win+/lose+ election, celebrate*, celebration+
    festival, pilgrims, fans, annual, oil/gold price+, vessel+, territorial, coast guard, envoy
    bond yields, match, game, art
  `,
};
