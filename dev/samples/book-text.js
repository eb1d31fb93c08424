// The text of the sample books: walking guides to fictional places.

/** @type {import('./book.js').Book} */
export const COAST_PATH = {
  path: 'share/Guides/The Coast Path.pdf',
  title: 'The Coast Path',
  subtitle: 'Five walks along an imaginary shore',
  cover: 'signal',
  chapters: [
    {
      title: 'Up through the old town',
      details: '3 km  ·  1 hour  ·  412 steps',
      pictures: {
        terrace: 'The terraces at sunset',
        cabins: 'Cabins on the town beach',
        sunrise: 'The morning boat',
      },
      paragraphs: [
        'The town was built by people who wanted to see their boats from the kitchen, so every house stands on the shoulders of the one below. Start at the fish market and take any stair that leads up. They all meet at the top.',
        'Halfway there is a square with one tree and one bench. Rest here. The last flight is the steepest, and ends at a low wall where the roofs drop away to the water like a spilled box of tiles.',
      ],
    },
    {
      title: 'Across the bay by sail',
      details: '7 km  ·  2 hours  ·  no climb at all',
      pictures: {
        jib: 'A fair wind off the quay',
        bay: 'The landing beach',
        outbound: 'The last crossing of the day',
      },
      paragraphs: [
        'The path stops at the end of the quay and starts again on the far side of the bay. In between there is a boat with a red sail. It leaves when it is full, or when the wind is too good to waste.',
        'Sit on the left for the view and on the right to stay dry. There is no jetty at the other end, so roll up your trousers before the keel touches sand, and carry your boots to the first parasol.',
      ],
    },
    {
      title: 'Round the sea stacks',
      details: '9 km  ·  3 hours  ·  180 m of climb',
      pictures: {
        needles: 'The stacks at dusk',
        cliffs: 'From the cliff top',
        reef: 'Still water inside the reef',
      },
      paragraphs: [
        'There were five stacks when the first chart was drawn, and there are four today. From the cliff they look close enough to step between. From the shore each one is as tall as a church and much louder, on account of the gulls.',
        'Go down by the rope rail two hours before low water. The ledges are flat and easy, and every pool has something living in it. Turn back when the weed begins to lift.',
      ],
    },
    {
      title: 'Out to the north light',
      details: '11 km  ·  4 hours  ·  320 m of climb',
      pictures: {
        'north-light': 'The north light, just after sunrise',
        beacon: 'Lighting-up time',
        moonrise: 'The beam at midnight',
      },
      paragraphs: [
        'Leave the harbor by the steps behind the net lofts, while the boats are still in shadow. The path climbs through gorse to a stone stile, and from there the whole bay opens at once: pale sand, dark weed, and the stacks standing off the point.',
        'Keep the wall on your right for the first hour. Where it ends, the turf runs to the very edge. The lighthouse shows itself twice and hides again before the last rise.',
      ],
    },
    {
      title: 'Home across the dunes',
      details: '6 km  ·  2 hours  ·  soft going',
      pictures: {
        strand: 'The great dune, late in the day',
        dunes: 'Morning, before any footprints',
        harbor: 'The town comes into view',
      },
      paragraphs: [
        'No map of this walk stays right for long, because the hills move a few paces east every winter. Follow the marker posts, and keep the sound of the sea on your left when a post has gone under.',
        'Walk along the crests, where the sand is firm. From the last and highest you can see the whole path behind you, and ahead the first lamps of the town. It is quickest to run down.',
      ],
    },
  ],
}

/** @type {import('./book.js').Book} */
export const HIGH_LAKES = {
  path: 'local/The High Lakes.pdf',
  title: 'The High Lakes',
  subtitle: 'Two walks in imaginary mountains',
  cover: 'peak',
  chapters: [
    {
      title: 'Up to the long ridge',
      details: '12 km  ·  5 hours  ·  760 m of climb',
      pictures: {
        mist: 'Mist in the valleys',
        ridge: 'The ridge in the afternoon',
        peak: 'First sight of the summit',
      },
      paragraphs: [
        'Set out early, while the valley is still full of cloud. For two hours there is nothing to see but trunks and the next bend. Then the trees grow shorter, the light turns from green to gold, and you walk out above the weather.',
        'The ridge is broad and grassy. Count the ranges to the south as you go: on most days there are four, and after rain there are six.',
      ],
    },
    {
      title: 'A night by the tarn',
      details: '5 km  ·  2 hours  ·  240 m of climb',
      pictures: {
        stars: 'The summit by starlight',
        tarn: 'The tarn at dusk',
        peak: 'The next morning',
      },
      paragraphs: [
        'Follow the stream up from the saddle until it stops being a stream. The flat ground is on the east bank, behind three pines. Pitch the tent with its door to the water.',
        'The wind drops at sunset, and for a quarter of an hour there are two mountains. Stay up if you can bear the cold. The snow holds the light long after the sky has let it go.',
      ],
    },
  ],
}
