import type { Vocabulary } from './vocabulary';

export const emergencies: Vocabulary = {
  sections: `emergency, emergencies, disaster, disasters, natural disasters, earthquake, earthquakes, wildfires, fires,
    accidents, public safety, incidents, alerts`,

  sure: `earthquake, quake, aftershock, tsunami, wildfire, bushfire, forest fire, brush fire, grass fire, house fire,
    flash flood, floodwater, mudslide, rockslide, volcanic eruption, evacuate, evacuation, evacuee, firefighter,
    fire crew, fire brigade, fire service, first responder, emergency services, emergency crew, rescuer, rescue worker,
    rescue team, search and rescue, mountain rescue, lifeboat, air ambulance, state of emergency, major incident,
    emergency landing, death toll, feared dead, plane crash, helicopter crash, train crash, bus crash, car crash,
    fatal crash, pile-up, pileup, derailment, capsize, building collapse, bridge collapse, gas leak, gas explosion,
    chemical spill, hazmat, carbon monoxide, mass shooting, school shooting, active shooter, bomb threat, car bomb,
    suicide bomber, terror attack, shelter in place, boil water, missing person, Amber Alert, FEMA, RNLI`,

  likely: `emergency, disaster, flood, blaze, inferno, arson, explosion, eruption, lava, tremor, magnitude, avalanche,
    landslide, sinkhole, collision, wreckage, shipwreck, hit-and-run, drown, stampede, casualties, fatalities, paramedic,
    ambulance, coastguard, coast guard, gunman, gunmen, gunfire, shot dead, stabbing, stabbed, bombing, hostage, manhunt,
    power cut, power outage, blackout, oil spill, epidemic, cholera, critical condition, seriously injured,
    relief effort, Ebola, Red Cross`,

  doubleNames: ``,

  hints: `fire, smoke, flames, burn, crash, accident, blast, explode, bomb, collapse, derail, overturn, sink, rescue, trapped,
    stranded, missing, survivor, victim, injured, wounded, kill, dead, deadly, death, fatal, destroy, damage, devastate,
    debris, rubble, shelter, displaced, aid, relief, alert, shooting, police, outbreak, toxic, volcano, erupt, hurricane,
    typhoon, cyclone, tornado`,
};
