import type { Vocabulary } from './vocabulary';

export const community: Vocabulary = {
  sections: `community, communities, community news, neighborhoods, neighbourhoods, whats on, things to do, volunteering,
    local events`,

  sure: `community centre, community center, community garden, community group, community event, village hall, food bank,
    foodbank, food pantry, food drive, toy drive, blood drive, soup kitchen, farmers market, street party, block party,
    bake sale, jumble sale, yard sale, car boot sale, craft fair, county fair, village fete, fun run, litter pick,
    beach clean, parish council, town council, school board, zoning board, planning application, planning permission,
    residents association, neighbourhood watch, neighborhood watch, youth club, senior center, leisure centre,
    recreation center, bin collection, trash pickup, fly-tipping, pothole, allotment, Rotary Club, PTA`,

  likely: `community, neighbourhood, neighborhood, residents, villagers, volunteer, fundraiser, charity, nonprofit,
    non-profit, city council, county council, borough council, councillor, town centre, school district, primary school,
    elementary school, headteacher, pupils, library, playground, skate park, parish, hospice, care home, animal shelter,
    homeless shelter, affordable housing, public meeting, public consultation, local business, road closure, roadworks,
    bus route, bus service, bike lane, cycle lane, ribbon cutting, open day, raffle, YMCA`,

  doubleNames: `Scouts`,

  hints: `local, neighbour, neighbor, village, town, borough, council, mayor, school, teacher, student, church, mosque,
    synagogue, park, parking, traffic, housing, homeless, tenant, donate, donation, fundraising, raise money, petition,
    parade, carnival, fair, celebrate, reopen, family, youth, elderly, veteran, recycling, clean-up, mural, pub,
    high street, town hall`,
};
