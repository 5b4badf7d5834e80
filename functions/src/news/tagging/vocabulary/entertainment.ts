import type { Vocabulary } from './vocabulary';

export const entertainment: Vocabulary = {
  sections: `entertainment, entertainment and arts, entertainment arts, arts, culture, showbiz, celebrity, film, films,
    movies, music, tv, television, tv and radio, theatre, theater, stage, books, kultur, cultura, espectaculos, cinema`,

  sure: `movie, film, filmmaker, cinema, box office, biopic, sequel, prequel, screenplay, screenwriter, actor, actress,
    co-star, costar, starring, sitcom, soap opera, reality show, reality tv, talk show, game show, tv show, tv series,
    miniseries, docuseries, season finale, showrunner, rom-com, comedy, comedian, singer, songwriter, rapper, musician,
    guitarist, drummer, bassist, pianist, vocalist, frontman, composer, album, soundtrack, music video, pop star,
    rock star, boy band, girl group, rock band, hip-hop, k-pop, record label, orchestra, ballet, playwright, novelist,
    red carpet, celebrity, celeb, showbiz, paparazzi, best picture,
    Hollywood, Bollywood, Broadway, Oscars, Academy Award, Academy Awards, Golden Globe, Golden Globes, Emmy, Emmys,
    Grammy, Grammys, Bafta, Baftas, Tony Awards, Brit Awards, VMAs, Eurovision, Sundance, Cannes, Coachella, Met Gala,
    Booker Prize, Turner Prize, Comic-Con, HBO, MTV, Pixar, SNL, Saturday Night Live, Star Wars, Star Trek, Harry Potter,
    James Bond, Doctor Who, Game of Thrones, Lord of the Rings, Spider-Man, Batman, Superman, Avengers, Simpsons,
    EastEnders, Coronation Street, Strictly Come Dancing, American Idol, X Factor, Love Island, Stranger Things,
    Beatles, Rolling Stones, U2, Coldplay, BTS, ABBA, Elvis, Madonna, Beyonce, Rihanna, Adele, Taylor Swift, Lady Gaga,
    Britney, Kanye, Jay-Z, Eminem, Snoop Dogg, Kendrick Lamar, Nicki Minaj, Cardi B, Bieber, Ariana Grande, Ed Sheeran,
    Billie Eilish, Harry Styles, Dua Lipa, Miley Cyrus, Selena Gomez, Katy Perry, Mariah Carey, Jennifer Lopez, Shakira,
    Elton John, McCartney, Bowie, Bob Dylan, Springsteen, Dolly Parton, Michael Jackson, Kardashian, Kardashians,
    Spielberg, Scorsese, Tarantino, DiCaprio, Clooney, Brad Pitt, Tom Cruise, Tom Hanks, Johnny Depp, Will Smith, De Niro,
    Meryl Streep, Angelina Jolie, Aniston, Kidman, Affleck, Matt Damon, Keanu Reeves, Ryan Reynolds, Ryan Gosling,
    Jennifer Lawrence, Scarlett Johansson, Margot Robbie, Zendaya, Dwayne Johnson, Denzel Washington, Eastwood`,

  likely: `music, musical, song, sing, lyrics, duet, band, concert, gig, rap, jazz, reggae, punk, opera, symphony, rocker,
    diva, theatre, theater, pantomime, drama, documentary, animation, animated, anime, cartoon, superhero, comic,
    episode, finale, premiere, trailer, teaser, remake, reboot, spinoff, cameo, audition, blockbuster, cast, stand-up,
    late-night, presenter, tv host, tv star, entertainer, artist, artwork, painting, sculpture, novel, memoir, poet,
    poetry, author, bestseller, literary, literature, festival, headliner, dancer, supermodel, idol, awards, chart-topping,
    Oscar, Netflix, Disney, Marvel, Hulu, Billboard, Glastonbury, West End, Big Brother, Oprah, DeGeneres, Jimmy Fallon,
    Kimmel, Colbert, Jenner, Weinstein, Meghan Markle, Prince Harry, ITV, Channel 4, DJ`,

  doubleNames: `Oasis, Drake, Cher, Bachelor, Jeopardy, Barbie, Brits, Globes`,

  hints: `star, show, series, tv, television, radio, award, prize, nomination, nominate, honour, honor, role, character,
    director, producer, studio, scene, stage, screen, host, viewer, audience, ratings, fan, fame, famous, icon, legend,
    tribute, pop, rock, soul, chart, single, tour, perform, performance, dance, art, gallery, museum, exhibition, book,
    writer, thriller, horror, fantasy, romance, dating, wedding, divorce, engaged, pregnant, reunion, joke, hilarious,
    parody, spoof, fashion, dress, podcast, debut, BBC, Instagram`,
};
