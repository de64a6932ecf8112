import type { CategoryTerms } from './categoryTerms.types';

export const DISASTER_TERMS: CategoryTerms = {
  decisive: `
    earthquake+, quake+, aftershock+, wildfire+, bushfire+, hurricane+, cyclone+, mudslide+, ebola
    earthquake+/quake+/tremor+/storm+/tornado strike/strikes/struck
    lightning/typhoon/cyclone/hurricane/tsunami/disaster strike/strikes/struck, flash flood*
    tropical storm+/depression, super typhoon, bomb cyclone, tsunami warning+/alert+/advisory
  `,
  strong: `
    wall of water/mud, flames force/spread/threaten, brace* for storm
    tremor+, temblor, tsunami+, volcano, volcanoes, volcanic, eruption+, lava, lahar+
    ash cloud+/plume+, landslide+, landslip+, rockslide+, rockfall+, mudflow+, avalanche+
    natural disaster+, disaster zone/area, state of disaster/calamity/catastrophe

    flood*, floodwater+, glacial lake, dam burst/breach/failure, burst* banks
    burst* its/their banks, typhoon+, tornado, tornadoes, tornados, twister+, hailstorm+, sandstorm+
    rainstorm+, windstorm+, thunderstorms, cloudburst+, torrential, atmospheric river, storm surge+
    weather warning+, winter/ice/hail/dust/severe/deadly/powerful storm+
    storm+ hit+/batter+/lash+/cause+
    heavy/heaviest/record/intense/incessant/monsoon/winter rain+/rainfall/snow/snowfall, blizzard+
    snowstorm+, nor'easter, arctic blast/air, polar vortex, deep freeze, wind chill+
    cold wave/snap/spell, freezing rain, black ice, snow and ice, extreme/severe weather/heat/cold
    heatwave+, heat wave+/dome/deaths, heatstroke, drought+, famine, locust+, waters recede/rise
    river+ top+/crest*, whiteout, dry spell, crop failure+, failed rains, glacier burst
    record/scorching/searing/deadly heat, lake effect, gale force, derecho, medicane, waterspout
    category 3/4/5, failed rainy, snowslide+, swelter*

    forest/brush/bush/grass/peat/wild fire+, toxic haze/smog/gas, catch/catches/caught fire
    house/home/apartment/building/tower/rise fire/blaze
    hospital/hotel/nightclub/restaurant/bar/school/dormitory fire/blaze
    factory/plant/warehouse/market/mall/prison/camp fire/blaze
    slum/ferry/ship/bus/train/massive/huge/deadly fire/blaze
    fire/blaze kills/guts/razes/engulfs/destroys/rips/tears/sweeps, fire breaks/broke out
    dead/killed/injured/die/dies in fire, fire/blaze tore/ripped/swept/engulfed/gutted
    fires rage/spread/burn/threaten/bear/force, battle*/fight*/contain* blaze+/fires
    toxic fumes/air/cloud, flames tear/tore/rip/ripped/sweep/swept
    fuel/petrol/gas tanker blast/explosion/fire/explodes

    epidemic+, disease/virus outbreak+, human case+/infection+, cholera, mpox, monkeypox, marburg
    measles, dengue, diphtheria, nipah, hantavirus, chikungunya, lassa, zika, anthrax, mers, h5n1
    bird/avian flu, yellow fever, whooping cough, legionnaires, methanol/alcohol/food poisoning
    mystery illness/disease, health emergency

    plane/helicopter/air/train/bus/jet/aircraft/airliner crash/crashes/crashed, crash land*
    train collision/derails/derailed, trains collide, derailment, road accident/crash, pileup
    building/bridge/mine/dam/roof/tunnel/school/wall/landfill/crane/glacier collapse/collapses
    buildings collapse, collapsed building/bridge/mine, miners trapped
    feared trapped/drowned/buried, capsize*, shipwreck+
    boat/ferry sinks/sank/sinking/accident/disaster/tragedy, migrants drown*
    gas/mine/factory/plant/tank/boiler/cylinder/fireworks/firecracker/chemical explosion+/blast+
    rail/train/mine/air disaster/accident, stampede+, crowd crush, oil/chemical/toxic spill+
    oil slick, chemical/toxic/radiation leak+, toxic/bootleg/tainted/spurious liquor/alcohol
    levee/dam/dyke/dike/embankment fails/breaks/bursts/breaches/breached
    river+ swell+/overflow*/burst+, contaminated water, mass poisoning, snow chaos
    snow/ice/rain/wind/heat warning+/alert+, high/strong/fierce winds, seismic activity/swarm
    swollen river+, rising waters, mass drowning, plane goes/went down, missing plane/boat/ferry
    snowfall, glacial outburst+, megaquake+
    block+/house+/tower/hotel/factory/church/mosque/stand collapse/collapses/collapsed/crumble+
    building+ crumble+/topple+, grid collapse*/failure, nationwide/islandwide blackout
    air/plane/stadium tragedy, cable car crash/accident, mine flood*/cave, trapped underground
    trapped under rubble/debris, ammonia/chlorine leak+/cloud/spill, tanker explosion
    crowd surge, in crush, crush at/kills, deadly/stadium/festival/hajj/football crush
    crushed/trampled to death, pile up, dams burst/collapse
    nuclear accident/disaster/meltdown/emergency, traffic/bus/mining/industrial accident
    overturned boat, boat overturns
    illicit/illegal/fake/counterfeit/poisonous alcohol/liquor, storm damage/deaths
    monster/giant/huge waves, acute hunger/food/malnutrition, fire disaster/tragedy, grid breakdown
    ship/ferry/boat collision
    bridge/building/roof partly/partially collapses
    virus case+, flu cases/admissions/wave/season/surge
  `,
  moderate: `
    disaster+, magnitude, richter, sinkhole+, storm, storms, gale+, gusts, landfall, lightning
    monsoon+, rains, rainfall, downpour+, deluge, torrent, inundate*, swept/washed away
    freezing/subzero/scorching temperatures/weather, hypothermia, water shortage+/rationing, fire
    fires, blaze+, inferno, haze, smog, ash, outbreak+, pandemic, plague, meningitis, influenza
    hepatitis, typhoid, diarrhea, diarrhoea, salmonella, listeria, norovirus, poisoning, gas leak
    collision+, collide*, derail*, cave/caves/caved in, drown*, sinks, sank, evacuation order+
    mass evacuation+, state of emergency, give+/gave way, run/runs/ran aground
    told/ordered/urged to leave/evacuate/flee, declare* emergency, run/runs/running dry
    left homeless, under water, face+/facing hunger/starvation
    explosion/blast at, small boat, radiation, radioactive, red alert/warning, malnutrition
    food shortages/insecurity/crisis, toxic smoke
    minibus/coach/truck crash
  `,
  weak: `
    missing, trapped, buried, stranded, strands, evacuate*, evacuation+, rescue*, damage*, destroy*
    devastate*, havoc, batter*, lash*, drench*, blanket*, submerge*, overflow*, engulf*, burn*
    erupt*, rage*, collapse*, explosion+, explode*, blast+, crash*, accident+, plunge*, overturn*
    skid+, sinking, power outage+/cut+, without power, blackout, travel chaos, hunger, spread*
    infection+, infected, detected, quarantine*, unhealthy, warning+, alert+, brace*, sweeps, bury
    buries, scorch*, ravage*, pummel+, flights cancelled/canceled, cancel+ flights, hospitalised
    hospitalized, hospitalisations, hospitalizations, sicken*, paralyse*, paralyze*, cut off
    displace*, hazardous, choke*, burying, crumble*, smash*, wipe* out, flatten*, uproot*, topple*
    swamp*, maroon*, in the dark, homeless, wreak*, tragedy, come+/came down, leak+
  `,
  setting: `
    weather, forecast+, met office, rain, ice, hail, fog, winds, heat, cold, freezing, frigid
    temperatures, smoke, pollution, acres, hectares, river+, reservoir+, dam, levee+, epicentre
    epicenter, emergency, relief, shelter+, homes, villagers, livestock, rubble, debris, wreckage
    case+, disease+, patients, health, vaccine+, vaccination+, covid, fever, bus, minibus, truck
    lorry, fuel tanker, train+, plane, runway, ferry, boat, passengers, migrants, highway, ravine
    mine, miners, factory, chemical, crane, gas cylinder, power grid, canoe, dinghy, helicopter
    building, crop+, harvest, taps, slope, hillside, mud, boulders, roofs, trees, hikers, climbers
    skiers, pilgrims, quarry, flames, campers, pit, colliery
    plant, steel, refinery, cruise ship/boat, ship, vessel, tanker, reactor, waves, apartment
    channel, residents
  `,
  typicalSetting: `
    firefighter+, rescuers, search and rescue, evacuees, el nino, la nina, air quality, virus, etna
    kilauea, semeru, merapi, lewotobi, mayon, kanlaon, sakurajima, popocatepetl
    flood/quake/earthquake/drought/ebola/cholera hit/stricken/prone/ravaged, snow, flu, polio
    malaria, air pollution
    vesuvius, stromboli, krakatoa, krakatau, taal, fuego, marapi, nyiragongo, campi flegrei
  `,
  contrary: `
    election+, vote+, voters, poll+, victory, win, wins, celebrate*, fans, stocks, shares, bitcoin
    earnings, prices, emissions, fossil, cop31, cop32, microsoft, app+, bots, murder+, drugs
    inquest, shooting, gunman, gunmen, attack*, airstrike+, bomb*, shelling, drone+, missile+
    exercise, russian/ukrainian/israeli strike+/attack+, shot, shootings, stabbing, profit+, sales
    maker+
    driver, dui, fires at
    heist, jewels, serial killer
  `,
};
