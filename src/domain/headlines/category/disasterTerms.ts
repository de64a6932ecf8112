import type { CategoryTerms } from './categoryTerms.types';

export const DISASTER_TERMS: CategoryTerms = {
  decisive: `
    earthquake+, quake+, aftershock+, wildfire+, bushfire+, hurricane+, cyclone+, mudslide+, ebola
    earthquake+/quake+/tremor+/storm+/tornado/lightning/typhoon/cyclone/hurricane/tsunami/disaster strike/strikes/struck
    flash flood*, tropical storm+/depression, super typhoon, tsunami warning+/alert+/advisory
    bomb cyclone
  `,
  strong: `
    flood*, floodwater+, landslide+, landslip+, rockslide+, avalanche+, tsunami+, tremor+, temblor
    typhoon+, tornado, tornadoes, tornados, twister+, blizzard+, snowstorm+, hailstorm+, sandstorm+
    cloudburst+, nor'easter, winter/ice/dust/severe/deadly/powerful storm+, storm surge+, torrential
    heavy rain+/rainfall/snow/snowfall, atmospheric river, extreme/severe weather/heat/cold
    heatwave+, heat wave+, cold wave/snap, drought+, famine, volcano, volcanoes, volcanic, eruption+
    lava, ash cloud+/plume+, forest/brush/bush/grass/peat/wild fire+, epidemic+, cholera, mpox
    marburg, measles, dengue, diphtheria, nipah, hantavirus, chikungunya, lassa, h5n1
    bird/avian flu, yellow fever
    plane/helicopter/air/train/bus/jet/aircraft/airliner crash/crashes/crashed
    train collision/derails/derailed, trains collide, derailment
    building/bridge/mine/dam/roof/tunnel/school/wall/landfill/crane/glacier collapse/collapses
    dam burst+/breach/failure, capsize*, shipwreck+
    boat/ferry sinks/sank/sinking/accident/disaster/tragedy, stampede+, crowd crush
    gas/mine/factory/fireworks/chemical explosion+/blast+, oil/chemical/toxic spill+
    radiation leak+, natural disaster+, catch/catches/caught fire
    house/hospital/hotel/nightclub/factory/apartment/building/market/school/mall fire
    fire kills/guts/razes, dead/killed/injured/die/dies in fire, thunderstorms
    storm hit/hits/batters/lashes, storms hit/batter/lash/cause, winter rains, toxic haze/smog/gas
    road accident/crash, arctic blast, polar vortex, freezing rain, snow and ice, weather warning+
    buildings collapse, migrants drown*, tanker explosion, fire breaks/broke out
    human case+/infection+, chemical/toxic leak, rail/train/mine/air disaster
  `,
  moderate: `
    storm, storms, fire, fires, blaze+, inferno, outbreak+, disaster+, magnitude, monsoon+, el nino
    haze, smog, deluge, inundate*, crash*, collision+, collide*, accident+, drown*, sinks, sank
    sinking, derail*, sinkhole+, lightning, rains, downpour+, plague, pandemic, polio, malaria
    meningitis, virus, gas leak, poisoning, swept away, landfall, air quality, firefighter+
    rescuers, ash, etna, kilauea, semeru, merapi, lewotobi, mayon, kanlaon, sakurajima, popocatepetl
  `,
  weak: `
    missing, trapped, buried, evacuate*, evacuation+, rescue*, emergency, relief, damage*, destroy*
    devastate*, homes, batter*, lash*, engulf*, burn*, collapse*, explosion+, blast+, plunge*
    overturn*, erupt*, rain, snow, winds, weather, heat, smoke, acres, hectares, power outage+
    without power, cases, infection+, disease+, vaccine+, vaccination+, quarantine*, spread*
    unhealthy, bus, ferry, boat, mine, miners, passengers, havoc, clean up, shelter+, stranded
    blanket*, submerge*, forecast+, travel chaos, patients, epicentre, epicenter, train+, truck
    lorry, minibus, plane, crane, ravine, highway, factory, chemical, fuel tanker, gas cylinder
    migrants, warning+, alert+, river+, dam, levee+, villagers, fog, hail, freezing, frigid
    met office, flu, cold, drench*, overflow*, pollution
  `,
  contrary: `
    election+, vote+, voters, poll+, victory, win, wins, stocks, shares, bitcoin, cop31, cop32
    emissions, fossil, murder+, shooting, gunman, drone+, missile+, earnings, prices, fans, exercise
    inquest
  `,
};
