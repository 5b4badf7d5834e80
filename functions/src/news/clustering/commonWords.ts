function words(list: string): string[] {
  return list.trim().split(/\s+/);
}

/** English function words, and the labels that newsrooms put on any story. */
export const STOP_WORDS = words(`
  a about after again against all also am amid an and any are as at be because been before being between both but by
  can could did do does during each for from had has have he her here him his how i if in into is it its just may me
  might more most much must my new no nor not now of off on once only or other our out over said say says she should so
  some such than that the their them then there these they this those through to too under until up us very was we were
  what when where which while who whom why will with would you your
  analysis breaking exclusive latest live news opinion photos report update updates video watch
`);

/** Words that suit a headline on any subject. A day or two of headlines is too few to show that they are common. */
export const EVERYDAY_WORDS = words(`
  above across ahead almost along already always among another around away back behind below beyond despite down else
  enough even ever every everything far few finally inside instead later least less like likely many near nearly never
  next nothing often outside own past per really reportedly same several since something soon still together toward
  towards versus via vs well within without yet

  one two three four five six seven eight nine ten first second third half double dozens hundreds thousands million
  billion percent 1 2 3 4 5 6 7 8 9 10
  today tomorrow tonight yesterday morning evening night minute hour day week weekend month year decade time date
  monday tuesday wednesday thursday friday saturday sunday
  january february march april june july august september october november december

  add admit agree aim allow announce appear arrive ask become begin believe boost break bring build call cause change
  check claim close come confirm consider continue create deny discuss drop emerge end expect explain face fail fall feel
  find found follow get give go goes going got happen head hear help hit hold hope include join keep know launch lead
  learn leave left let look lose lost make made mean meet miss move name need offer open pick plan play prepare promise
  push put raise reach read receive release remain respond return reveal rise run see seek seen send set share show speak
  start stay stop suggest take talk tell think told try turn unveil urge use wait want warn win work

  bad best better big biggest early free full good great hard high huge important key large last late little long low
  major massive old possible potential ready real right small special strong top worst wrong
  case chance detail expert fact future group guide home idea impact issue level life line list man men moment number
  official part people place point problem question reason result role side sign source step story thing way woman
  women world
`);
