import type {Market} from '@bambalina/core/catalogue/markets';

export interface SampleReview {
  score: number;
  reviewText: string;
  hasSpoilers?: true;
}

/** Invented reviews of the sample season, by market and production title. */
export const SAMPLE_REVIEWS: Record<Market, Record<string, SampleReview[]>> = {
  BUE: {
    Hamlet: [
      {
        score: 10,
        reviewText:
          'Casi tres horas y no miré el reloj ni una vez. El agua termina siendo un personaje más.',
      },
      {
        score: 8,
        reviewText:
          'El duelo final es con el agua a la cintura, y Horacio se queda solo arriba de la mesa.',
        hasSpoilers: true,
      },
    ],
    'El último tranvía': [
      {
        score: 9,
        reviewText:
          'Fui por las canciones y salí pensando en mi abuelo. Lleven pañuelos.',
      },
      {
        score: 8,
        reviewText:
          'El primer acto tarda en arrancar, pero el dúo del segundo vale la entrada.',
      },
    ],
    Consorcio: [
      {
        score: 7,
        reviewText:
          'Me reí mucho y reconocí a todos mis vecinos. Le sobran diez minutos.',
      },
    ],
    'Los domingos de Amelia': [
      {
        score: 10,
        reviewText:
          'Una actriz, una olla y cuarenta personas sin respirar. Reserven con tiempo.',
      },
    ],
    'Nadie atiende en el 4.º B': [
      {
        score: 8,
        reviewText:
          'La que llama es la propia encargada, desde la portería. No lo vi venir.',
        hasSpoilers: true,
      },
    ],
    'Tango de medianoche': [
      {
        score: 9,
        reviewText:
          'El mejor plan para después de otra función. Vayan con zapatos cómodos.',
      },
    ],
    Carmen: [
      {
        score: 9,
        reviewText:
          'Desde el paraíso se escucha todo. El coro de chicos, impecable.',
      },
    ],
    'La casa de Bernarda Alba': [
      {
        score: 8,
        reviewText:
          'Seca, blanca y sin un gesto de más. Poncia se roba la obra.',
      },
    ],
  },
  BWY: {
    'Velvet Hour': [
      {
        score: 10,
        reviewText:
          'The band is on stage all night and earns every minute. I hummed the title song all the way to Queens.',
      },
      {
        score: 8,
        reviewText:
          'Thin book, glorious score. The front mezzanine is the place for the tap number.',
      },
    ],
    'The Ninth Step': [
      {
        score: 8,
        reviewText:
          'She wrote the list herself and mailed it to him. The whole orchestra section gasped.',
        hasSpoilers: true,
      },
      {score: 7, reviewText: 'A hundred tight minutes. Go in knowing nothing.'},
    ],
    'A Doll’s House': [
      {
        score: 9,
        reviewText:
          'No set to speak of, and I have never seen a house so clearly.',
      },
    ],
    Hamlet: [
      {
        score: 7,
        reviewText:
          'The surveillance idea runs out by the fourth act, but this Ophelia is worth the trip.',
      },
    ],
    'Salt Marsh': [
      {
        score: 8,
        reviewText: 'Quiet, funny, and then suddenly not funny at all.',
      },
    ],
    'The Understudy’s Understudy': [
      {score: 9, reviewText: 'My face hurt by intermission.'},
    ],
  },
  WE: {
    'The Last Tram Home': [
      {
        score: 9,
        reviewText:
          'The translation keeps all the ache of the original. Sit on the left to see the band.',
      },
      {
        score: 8,
        reviewText:
          'When the tram rolls into the depot empty and you realise who the passengers were, I was finished.',
        hasSpoilers: true,
      },
      {
        score: 10,
        reviewText:
          'Third visit, and I still found something new in the ticket song.',
      },
    ],
    'The Tempest': [
      {
        score: 9,
        reviewText:
          'Take a coat if you are in the front row. The calmest, saddest Prospero I have seen.',
      },
    ],
    Tartuffe: [
      {
        score: 7,
        reviewText:
          'Twenty slow minutes, then an hour of the best farce in town.',
      },
    ],
    Hamlet: [
      {
        score: 9,
        reviewText:
          'Every speech sounds as if it had only just occurred to him.',
      },
    ],
    'The Seagull': [
      {
        score: 8,
        reviewText:
          'Played as the comedy it claims to be, which makes the last act hurt more.',
      },
    ],
    'The Woman on the Stairs': [
      {
        score: 7,
        reviewText:
          'The usher who shows you to your seat is the woman. Look at her shoes.',
        hasSpoilers: true,
      },
    ],
    'Marmalade Street': [
      {
        score: 8,
        reviewText: 'Took my mum, who has now seen it twice more without me.',
      },
    ],
  },
};
