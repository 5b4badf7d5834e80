import type { NewsSource } from '@/domain/news/source';

const AUSTIN = { home: { lat: 30.267, lng: -97.743 }, timeZone: 'America/Chicago' };
const BOSTON = { home: { lat: 42.358, lng: -71.06 }, timeZone: 'America/New_York' };
const BRISBANE = { home: { lat: -27.468, lng: 153.028 }, timeZone: 'Australia/Brisbane' };
const CHICAGO = { home: { lat: 41.85, lng: -87.65 }, timeZone: 'America/Chicago' };
const DENVER = { home: { lat: 39.739, lng: -104.985 }, timeZone: 'America/Denver' };
const HONG_KONG = { home: { lat: 22.278, lng: 114.175 }, timeZone: 'Asia/Hong_Kong' };
const HOUSTON = { home: { lat: 29.763, lng: -95.363 }, timeZone: 'America/Chicago' };
const LONDON = { home: { lat: 51.509, lng: -0.126 }, timeZone: 'Europe/London' };
const MELBOURNE = { home: { lat: -37.814, lng: 144.963 }, timeZone: 'Australia/Melbourne' };
const NEW_YORK = { home: { lat: 40.714, lng: -74.006 }, timeZone: 'America/New_York' };
const OAKLAND = { home: { lat: 37.804, lng: -122.271 }, timeZone: 'America/Los_Angeles' };
const OTTAWA = { home: { lat: 45.411, lng: -75.698 }, timeZone: 'America/Toronto' };
const SAN_FRANCISCO = { home: { lat: 37.775, lng: -122.419 }, timeZone: 'America/Los_Angeles' };
const SAN_JOSE = { home: { lat: 37.339, lng: -121.895 }, timeZone: 'America/Los_Angeles' };
const SEATTLE = { home: { lat: 47.606, lng: -122.332 }, timeZone: 'America/Los_Angeles' };
const SYDNEY = { home: { lat: -33.868, lng: 151.207 }, timeZone: 'Australia/Sydney' };
const TORONTO = { home: { lat: 43.7, lng: -79.416 }, timeZone: 'America/Toronto' };
const VANCOUVER = { home: { lat: 49.25, lng: -123.119 }, timeZone: 'America/Vancouver' };

/** An article that several of these list is taken from the first, so a publisher's sections come before its front page. */
export const NEWS_SOURCES: readonly NewsSource[] = [
  { url: 'https://feeds.bbci.co.uk/news/politics/rss.xml', topic: 'politics', timeZone: 'Europe/London' },
  { url: 'https://feeds.npr.org/1014/rss.xml', topic: 'politics' },
  { url: 'https://rss.nytimes.com/services/xml/rss/nyt/Politics.xml', topic: 'politics' },
  { url: 'https://abcnews.go.com/abcnews/politicsheadlines', topic: 'politics' },
  { url: 'https://www.cbsnews.com/latest/rss/politics', topic: 'politics' },
  { url: 'https://www.pbs.org/newshour/feeds/rss/politics', topic: 'politics' },
  { url: 'https://thehill.com/homenews/feed/', topic: 'politics' },
  { url: 'https://rss.politico.com/politics-news.xml', topic: 'politics' },
  { url: 'https://www.politico.eu/feed/', topic: 'politics', timeZone: 'Europe/Brussels' },
  { url: 'https://www.theguardian.com/politics/rss', topic: 'politics', timeZone: 'Europe/London' },
  { url: 'https://www.latimes.com/politics/rss2.0.xml', topic: 'politics' },

  { url: 'http://feeds.arstechnica.com/arstechnica/index', topic: 'technology' },
  { url: 'https://www.theverge.com/rss/index.xml', topic: 'technology' },
  { url: 'https://www.engadget.com/rss.xml', topic: 'technology' },
  { url: 'https://www.cnet.com/rss/news/', topic: 'technology' },
  { url: 'https://techcrunch.com/feed/', topic: 'technology' },
  { url: 'https://www.wired.com/feed/rss', topic: 'technology' },
  { url: 'https://feeds.bbci.co.uk/news/technology/rss.xml', topic: 'technology', timeZone: 'Europe/London' },
  { url: 'https://rss.nytimes.com/services/xml/rss/nyt/Technology.xml', topic: 'technology' },
  { url: 'https://gizmodo.com/rss', topic: 'technology' },
  { url: 'https://thenextweb.com/feed/', topic: 'technology', timeZone: 'Europe/Amsterdam' },

  { url: 'https://feeds.bbci.co.uk/sport/rss.xml', topic: 'sports', timeZone: 'Europe/London' },
  { url: 'https://www.espn.com/espn/rss/news', topic: 'sports' },
  { url: 'https://www.cbssports.com/rss/headlines/', topic: 'sports' },
  { url: 'https://www.skysports.com/rss/12040', topic: 'sports', timeZone: 'Europe/London' },
  { url: 'https://www.theguardian.com/sport/rss', topic: 'sports', timeZone: 'Europe/London' },
  { url: 'https://sports.yahoo.com/rss/', topic: 'sports' },
  { url: 'https://www.independent.co.uk/sport/rss', topic: 'sports', timeZone: 'Europe/London' },
  { url: 'https://rss.dw.com/rdf/rss-en-sports', topic: 'sports', timeZone: 'Europe/Berlin' },
  { url: 'https://www.thehindu.com/sport/feeder/default.rss', topic: 'sports', timeZone: 'Asia/Kolkata' },
  { url: 'https://www.latimes.com/sports/rss2.0.xml', topic: 'sports' },

  { url: 'https://variety.com/feed/', topic: 'entertainment' },
  { url: 'https://deadline.com/feed/', topic: 'entertainment' },
  { url: 'https://www.indiewire.com/feed', topic: 'entertainment' },
  { url: 'https://www.hollywoodreporter.com/feed/', topic: 'entertainment' },
  { url: 'https://tvline.com/feed/', topic: 'entertainment' },
  {
    url: 'http://feeds.bbci.co.uk/news/entertainment_and_arts/rss.xml',
    topic: 'entertainment',
    timeZone: 'Europe/London',
  },
  { url: 'https://abcnews.go.com/abcnews/entertainmentheadlines', topic: 'entertainment' },
  { url: 'https://globalnews.ca/entertainment/feed/', topic: 'entertainment' },

  { url: 'https://feeds.bbci.co.uk/news/business/rss.xml', topic: 'business', timeZone: 'Europe/London' },
  { url: 'https://feeds.bloomberg.com/markets/news.rss', topic: 'business' },
  { url: 'https://www.cnbc.com/id/100003114/device/rss/rss.html', topic: 'business' },
  { url: 'https://www.ft.com/companies?format=rss', topic: 'business', timeZone: 'Europe/London' },
  { url: 'https://rss.nytimes.com/services/xml/rss/nyt/Business.xml', topic: 'business' },
  { url: 'https://feeds.npr.org/1006/rss.xml', topic: 'business' },
  { url: 'https://www.theguardian.com/uk/business/rss', topic: 'business', timeZone: 'Europe/London' },
  { url: 'https://fortune.com/feed', topic: 'business' },
  { url: 'https://www.cbsnews.com/latest/rss/moneywatch', topic: 'business' },
  { url: 'https://rss.dw.com/rdf/rss-en-bus', topic: 'business', timeZone: 'Europe/Berlin' },

  { url: 'https://feeds.bbci.co.uk/news/science_and_environment/rss.xml', topic: 'science', timeZone: 'Europe/London' },
  { url: 'https://www.nasa.gov/feed/', topic: 'science' },
  { url: 'https://www.nature.com/nature.rss', topic: 'science', timeZone: 'Europe/London' },
  { url: 'https://phys.org/rss-feed/', topic: 'science', timeZone: 'Europe/London' },
  { url: 'https://www.sciencedaily.com/rss/all.xml', topic: 'science' },
  { url: 'https://feeds.npr.org/1007/rss.xml', topic: 'science' },
  { url: 'https://rss.nytimes.com/services/xml/rss/nyt/Science.xml', topic: 'science' },
  { url: 'https://feeds.newscientist.com/home', topic: 'science', timeZone: 'Europe/London' },
  { url: 'https://www.livescience.com/feeds.xml', topic: 'science' },
  { url: 'https://www.space.com/feeds/all', topic: 'science' },

  { url: 'https://www.nhc.noaa.gov/index-at.xml', topic: 'weather' },
  { url: 'https://www.nhc.noaa.gov/index-ep.xml', topic: 'weather' },
  { url: 'https://www.spc.noaa.gov/products/spcwwrss.xml', topic: 'weather' },
  {
    url: 'https://www.metoffice.gov.uk/public/data/PWSCache/WarningsRSS/Region/UK',
    topic: 'weather',
    timeZone: 'Europe/London',
  },
  { url: 'https://moxie.foxweather.com/google-publisher/latest.xml', topic: 'weather' },
  { url: 'https://www.tropicaltidbits.com/blog/feed', topic: 'weather' },
  { url: 'https://api.weather.gov/alerts/active.atom', topic: 'weather' },
  { url: 'https://spacecityweather.com/feed/', topic: 'weather', ...HOUSTON },

  { url: 'https://earthquake.usgs.gov/earthquakes/feed/v1.0/summary/4.5_day.atom', topic: 'emergencies' },
  { url: 'https://www.gdacs.org/xml/rss.xml', topic: 'emergencies' },
  { url: 'https://www.tsunami.gov/events/xml/PAAQAtom.xml', topic: 'emergencies' },
  { url: 'https://www.tsunami.gov/events/xml/PHEBAtom.xml', topic: 'emergencies' },
  { url: 'https://inciweb.wildfire.gov/incidents/rss.xml', topic: 'emergencies' },
  { url: 'https://www.fema.gov/news/disasters_rss.fema', topic: 'emergencies' },
  { url: 'https://www.gov.uk/alerts/feed.atom', topic: 'emergencies', timeZone: 'Europe/London' },
  {
    url: 'https://data.emergency.vic.gov.au/Show?pageId=getIncidentRSS',
    topic: 'emergencies',
    timeZone: 'Australia/Sydney',
  },

  { url: 'https://gothamist.com/feed', topic: 'community', ...NEW_YORK },
  { url: 'https://www.thecity.nyc/feed/', topic: 'community', ...NEW_YORK },
  { url: 'https://www.amny.com/feed/', topic: 'community', ...NEW_YORK },
  { url: 'https://abc7ny.com/feed/', topic: 'community', ...NEW_YORK },
  { url: 'https://rss.nytimes.com/services/xml/rss/nyt/NYRegion.xml', topic: 'community', ...NEW_YORK },
  { url: 'https://blockclubchicago.org/feed/', topic: 'community', ...CHICAGO },
  { url: 'https://chicago.suntimes.com/rss/news/index.xml', topic: 'community', ...CHICAGO },
  { url: 'https://wgntv.com/news/chicago-news/feed/', topic: 'community', ...CHICAGO },
  { url: 'https://missionlocal.org/feed/', topic: 'community', ...SAN_FRANCISCO },
  { url: 'https://sfstandard.com/feed/', topic: 'community', ...SAN_FRANCISCO },
  { url: 'https://oaklandside.org/feed/', topic: 'community', ...OAKLAND },
  { url: 'https://sanjosespotlight.com/feed/', topic: 'community', ...SAN_JOSE },
  { url: 'https://www.houstonpublicmedia.org/feed/', topic: 'community', ...HOUSTON },
  { url: 'https://www.khou.com/feeds/syndication/rss/news/local', topic: 'community', ...HOUSTON },
  { url: 'https://www.kxan.com/feed', topic: 'community', ...AUSTIN },
  { url: 'https://rss.wbur.org/news/rss', topic: 'community', ...BOSTON },
  { url: 'https://www.seattletimes.com/feed/', topic: 'community', ...SEATTLE },
  { url: 'https://denverite.com/feed', topic: 'community', ...DENVER },
  { url: 'https://feeds.bbci.co.uk/news/england/london/rss.xml?edition=uk', topic: 'community', ...LONDON },
  { url: 'https://www.mylondon.news/rss.xml', topic: 'community', ...LONDON },
  { url: 'https://londonist.com/category/news/feed', topic: 'community', ...LONDON },
  { url: 'https://ottawacitizen.com/feed/', topic: 'community', ...OTTAWA },
  { url: 'https://torontosun.com/category/news/feed', topic: 'community', ...TORONTO },
  { url: 'https://theprovince.com/feed/', topic: 'community', ...VANCOUVER },
  { url: 'https://www.theage.com.au/rss/feed.xml', topic: 'community', ...MELBOURNE },
  { url: 'https://www.smh.com.au/rss/feed.xml', topic: 'community', ...SYDNEY },
  { url: 'https://www.brisbanetimes.com.au/rss/feed.xml', topic: 'community', ...BRISBANE },
  { url: 'https://hongkongfp.com/feed/', topic: 'community', ...HONG_KONG },

  { url: 'https://feeds.bbci.co.uk/news/world/rss.xml', timeZone: 'Europe/London' },
  { url: 'https://www.theguardian.com/world/rss', timeZone: 'Europe/London' },
  { url: 'https://rss.nytimes.com/services/xml/rss/nyt/World.xml' },
  { url: 'https://feeds.npr.org/1004/rss.xml' },
  { url: 'https://www.aljazeera.com/xml/rss/all.xml', timeZone: 'Asia/Qatar' },
  { url: 'https://rss.dw.com/rdf/rss-en-all', timeZone: 'Europe/Berlin' },
  { url: 'https://www.france24.com/en/rss', timeZone: 'Europe/Paris' },
  { url: 'https://www.lemonde.fr/en/rss/une.xml', timeZone: 'Europe/Paris' },
  { url: 'https://www.cbsnews.com/latest/rss/world' },
  { url: 'https://abcnews.go.com/abcnews/internationalheadlines' },
  { url: 'https://www.abc.net.au/news/feed/45910/rss.xml', timeZone: 'Australia/Sydney' },
  { url: 'https://feeds.washingtonpost.com/rss/world' },
  { url: 'https://www.straitstimes.com/news/world/rss.xml', timeZone: 'Asia/Singapore' },
  { url: 'https://www.thehindu.com/news/international/feeder/default.rss', timeZone: 'Asia/Kolkata' },
  { url: 'https://www.scmp.com/rss/5/feed', timeZone: 'Asia/Hong_Kong' },
  { url: 'https://www.dawn.com/feeds/world/', timeZone: 'Asia/Karachi' },
  { url: 'https://www.theglobeandmail.com/arc/outboundfeeds/rss/category/world/' },
  { url: 'https://www.euronews.com/rss?level=vertical&name=news', timeZone: 'Europe/Paris' },
];
