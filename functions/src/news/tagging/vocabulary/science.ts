import type { Vocabulary } from './vocabulary';

export const science: Vocabulary = {
  sections: `science, sciences, science and environment, science environment, space, astronomy, physics, biology,
    environment, climate, research, archaeology, wissenschaft, wissen, ciencia, scienza`,

  sure: `scientist, scientific, physicist, biologist, astronomer, astronomy, astrophysics, cosmology, geologist,
    archaeologist, archaeology, archaeological, palaeontologist, paleontologist, neuroscience, astronaut, cosmonaut,
    spacecraft, spaceship, spacewalk, spaceflight, space station, space shuttle, space probe, telescope, exoplanet,
    asteroid, comet, meteor, meteorite, supernova, nebula, black hole, dark matter, dark energy, solar system,
    solar flare, solar storm, solar eclipse, lunar, martian, interstellar, gravitational wave, particle collider,
    neutrino, boson, antimatter, nuclear fusion, superconductor, genome, chromosome, gene editing, gene therapy,
    stem cell, microbe, microbiome, enzyme, neuron, dinosaur, fossil, hominid, new species, biodiversity, study finds,
    study shows, study suggests, peer-reviewed, NASA, ESA, CERN, ISS, Hubble, James Webb, Soyuz, Milky Way, CRISPR,
    Neanderthal, Neanderthals`,

  likely: `science, researcher, study, experiment, laboratory, physics, chemistry, biology, geology, ecology, mathematics,
    mathematician, quantum, molecule, molecular, atom, particle, nanotech, nanotechnology, gene, genetic, embryo, cloning,
    protein, bacteria, antibiotic, antibody, clinical trial, evolution, evolutionary, species, extinct, extinction,
    endangered, ecosystem, habitat, wildlife, conservation, coral, glacier, ice sheet, sea ice, sea level, permafrost,
    ozone, climate change, global warming, greenhouse gas, microplastic, prehistoric, mammoth, mammal, primate,
    chimpanzee, reptile, insect, whale, space, orbit, orbiter, planet, planetary, moon, cosmic, cosmos, universe,
    galaxies, observatory, aurora, northern lights, Mars, Jupiter, Saturn, Neptune, Uranus, Pluto, SpaceX, Blue Origin,
    Antarctic, Antarctica, DNA, RNA, Alzheimer`,

  doubleNames: `Earth, Venus, Artemis, Voyager, Starship`,

  hints: `research, discover, discovery, breakthrough, evidence, theory, lab, cell, brain, cancer, disease, vaccine, virus,
    therapy, medical, climate, carbon, emissions, pollution, environment, environmental, ocean, marine, reef, forest,
    animal, bird, fish, shark, bee, ancient, skeleton, skull, tomb, human, rocket, satellite, rover, capsule, mission,
    galaxy, solar, eclipse, gravity, radiation, laser, volcano, mystery, Arctic, Nobel`,
};
