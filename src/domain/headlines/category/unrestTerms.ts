import type { CategoryTerms } from './categoryTerms.types';

export const UNREST_TERMS: CategoryTerms = {
  decisive: `
    protests, protester+, protestor+, demonstrators, riot*, rioter+, unrest, tear gas, teargas, water cannon+
    general/national/nationwide/labour/labor/wildcat/hunger strike+
    rail/train/transport/transit/tube/bus/port/dock/airline/postal/union/student/pay strike+
    workers/teachers/doctors/nurses/drivers/pilots/staff/unions/employees/miners/students/farmers/lawyers/controllers/crew strike
  `,
  strong: `
    protest*, demonstrations, uprising+, rubber bullets, looting, looters, sit ins, civil disobedience
    go/goes/going/went/are/remain on strike, strike action/ballot/notice, industrial action, walkout+, work stoppage+, picket*, strikers
    striking workers/teachers/doctors/nurses/staff/miners, call/calls/called off strike
    take/takes/took/taking to streets, take/takes/took/taking to the streets
    thousands/hundreds/students/farmers/workers/activists/supporters/crowds/people/women/residents march*/rally*/demonstrate*
    march*/rally* against, mass/opposition rally/rallies/demonstration, anti government/govt
    communal/sectarian/ethnic/mob/election/electoral/xenophobic/intercommunal violence/clashes/attacks
    clash*/scuffle* with police, police clash*/disperse*, lynch*, yellow vest+
    curfew+, antigovernment, public sector strike+, hour/day strike, strike over pay/wages/pensions/jobs, begin+/end+/suspend+/stage+/extend+ strike
    students/youth/workers rise up, bandh, hartal
  `,
  moderate: `
    strike, strikes, demonstration, marchers, barricade*, loot*, mob+, revolt+, crackdown+, crack/cracks down
    walk/walks/walked out, walk/walks/walked off, block* road+/highway+/school+/traffic/motorway+, roadblock+
    disorder, ransack*, pepper spray, police brutality/violence, gen z, student/youth movement, youth/student led
    clashes, scuffles, chant*, agitation
  `,
  weak: `
    rally, rallies, march, marches, clash*, police, student+, activist+, opposition, dissent, crowd+, thousands
    union+, worker+, teachers, nurses, doctors, drivers, farmers, crews, staff, pay, wage+, pension+, austerity, cost of living
    demand*, anger, arrests, detain*, violent, violence, streets, blockade+, torch*, movement, vigil+, boycott*, stormed
    arrested, gather*, nationwide, commuters, rail, lawyers, pilots, employees, salary+, layoffs
  `,
  contrary: `
    ambassador, summon*, diplomatic, stocks, shares, bitcoin
    concede*, suspects, trafficking, smuggling
  `,
};
