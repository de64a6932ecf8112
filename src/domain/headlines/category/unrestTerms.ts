import type { CategoryTerms } from './categoryTerms.types';

export const UNREST_TERMS: CategoryTerms = {
  decisive: `
    protests, protester+, protestor+, demonstrators, riot*, rioter+, unrest, tear gas, teargas
    water cannon+, general/national/nationwide/labour/labor/wildcat/hunger strike+
    rail/train/transport/transit/tube/bus/port/dock/airline/postal/union/student/pay strike+
    workers/teachers/doctors/nurses/drivers/pilots/staff/unions/employees/miners/students/farmers/lawyers/controllers/crew strike
  `,
  strong: `
    protest, protested, protesting, demonstrations, uprising+, rubber bullets, looting, looters
    sit ins, civil disobedience, go/goes/going/went/are/remain on strike, strike action/notice
    industrial action, walkout+, work stoppage+, picket*, strikers
    striking workers/teachers/doctors/nurses/staff/miners, call/calls/called off strike
    take/takes/took/taking to streets, take/takes/took/taking to the streets
    thousands/hundreds/students/farmers/workers/activists/supporters/crowds/people/women/residents march*/rally*/demonstrate*
    march*/rally* against, mass/opposition rally/rallies/demonstration, anti government/govt
    communal/sectarian/ethnic/mob/election/electoral/xenophobic/intercommunal violence/clashes/attacks
    clash*/scuffle* with police, police clash*/disperse*, lynch*, yellow vest+, curfew+
    antigovernment, public sector strike+, hour/day strike, strike over pay/wages/pensions/jobs
    begin+/end+/suspend+/stage+/extend+ strike, students/youth/workers rise up, bandh, hartal
    vote* to strike, strike disrupts/grounds/looms/bites/ballot/vote/enters/ends
    expand*/join*/avert* strike, police fire/fires/fired on/at, police open* fire on
    mob+ attack/torch*/set+/storm*/burn*
  `,
  moderate: `
    strike, strikes, demonstration, marchers, barricade*, loot, looted, mob+, revolt+, crackdown+
    crack/cracks down, walk/walks/walked out, walk/walks/walked off
    block* road+/highway+/school+/traffic/motorway+, roadblock+, disorder, ransack*, pepper spray
    police brutality/violence, gen z, student/youth movement, youth/student led, clashes, scuffles
    chant*, agitation, torch*, rally, rallies, march, marches, striking
    students/workers/farmers/teachers/thousands demand, mass movement
    protest movement
  `,
  weak: `
    clash, clashed, police, student+, activist+, opposition, dissent, crowd+, thousands, union+
    worker+, teachers, nurses, doctors, drivers, farmers, crews, staff, pay, wage+, pension+
    austerity, cost of living, demand*, anger, arrests, detain*, violent, violence, streets
    blockade+, movement, vigil+, boycott*, stormed, arrested, gather*, nationwide, commuters, rail
    lawyers, pilots, employees, salary+, layoffs, flights, trains, supporters, tractors, arson
    vandalise*, vandalize*, hundreds, angry, resignation
  `,
  contrary: `
    ambassador, summon*, diplomatic, stocks, shares, bitcoin, concede*, suspects, trafficking
    smuggling, campaign, candidate+, midterm+, celebrate*, market+, gold, oil, dollar, wall street
    votes, election win/victory/defeat, win+/lose+ election
  `,
};
