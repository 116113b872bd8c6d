export interface EventSample {
  title: string;
  creatorName: string;
  /** The name of the hosting group or page. Without it, the creator hosts. */
  hostName?: string;
  /** `weekday` is 0 for Sunday. The hours are local. */
  schedule: [weekday: number, startHour: number, durationHours: number, dateCount?: number];
  venue: [name: string, lat: number, lng: number];
  description: string;
  /** Display names, separated by spaces. */
  attendeeNames: string;
  inviteeName?: string;
}

// prettier-ignore
export const EVENT_SAMPLES: EventSample[] = [
  { title: 'Quiz night', creatorName: 'André', hostName: 'The Lavender Room', schedule: [4, 20, 2.5, 3], venue: ['The Lavender Room', 41.943, -87.649], attendeeNames: 'Tayo Walt Zoë Eli Arjun Jonas Robin Diego Malik',
    description: 'Six rounds, one of them all divas. Come alone and we’ll find you a team.\n\nFree entry and step-free access.' },
  { title: 'Easy 5K and pastries', creatorName: 'Malik', hostName: 'Sunday Runners', schedule: [0, 9, 2, 2], venue: ['Lincoln Park, by the conservatory', 41.925, -87.637], attendeeNames: 'Jonas Marcus Arjun Kenji Sam',
    description: 'We run at talking pace and nobody gets left behind. Walkers are welcome to meet us at the bakery.' },
  { title: 'Queer book swap', creatorName: 'Noor', schedule: [6, 15, 2], venue: ['Marginalia Café, Wicker Park', 41.909, -87.677], attendeeNames: 'Robin Walt Eli Zoë', inviteeName: 'Sam',
    description: 'Bring a book that meant something to you and leave with one that meant something to someone else.' },
  { title: 'Newcomers’ dinner', creatorName: 'Walt', hostName: 'Open Door Chicago', schedule: [0, 19, 3], venue: ['Open Door kitchen, Old Town', 41.911, -87.635], attendeeNames: 'Marcus Noor Tayo', inviteeName: 'Malik',
    description: 'New to the city, or newly out? Pull up a chair. We cook, you pay what you can.' },
  { title: 'Salsa for two left feet', creatorName: 'Diego', hostName: 'Club Mariposa', schedule: [5, 21, 4], venue: ['Club Mariposa, Pilsen', 41.858, -87.658], attendeeNames: 'André Malik Kenji Arjun Zoë',
    description: 'A beginners’ class first, then the floor is yours. Everyone learns to lead and to follow.' },
  { title: 'Coffee and conversation', creatorName: 'Marcus', hostName: 'Out Later in Life', schedule: [3, 18, 1.5], venue: ['Library meeting room, South Loop', 41.867, -87.627], attendeeNames: 'Walt Kenji',
    description: 'Talk, or just listen. What’s said in the room stays there.' },
  { title: 'Neighbourhood coffee walk', creatorName: 'Sam', schedule: [1, 17.5, 1.5], venue: ['Oz Park, north gate', 41.922, -87.648], attendeeNames: 'Jonas André',
    description: 'Three cafés, one slow loop. Dogs welcome.' },
  { title: 'Doubles night', creatorName: 'Niran', hostName: 'Bangkok Badminton', schedule: [3, 19, 2, 2], venue: ['Sam Yan sports hall', 13.733, 100.528], attendeeNames: 'Ton Beam Oliver',
    description: 'All levels, and we have spare rackets. Noodles afterwards.' },
  { title: 'Sunset karaoke', creatorName: 'Ton', hostName: 'Orchid Rooftop', schedule: [6, 18, 5], venue: ['Orchid Rooftop, Silom', 13.728, 100.533], attendeeNames: 'Niran Kit Anan Beam',
    description: 'Songs in Thai and English. Enthusiasm counts for more than pitch.' },
  { title: 'Short films and soup', creatorName: 'Emre', hostName: 'Kreuzberg Film Club', schedule: [4, 19.5, 3], venue: ['Hinterhofkino, Kreuzberg', 52.501, 13.418], attendeeNames: 'Felix Sascha',
    description: 'Five queer shorts with English subtitles, and my mother’s lentil soup.' },
  { title: 'Flea market stroll', creatorName: 'Sascha', schedule: [0, 12, 3], venue: ['Mauerpark, south entrance', 52.541, 13.404], attendeeNames: 'Emre',
    description: 'Look for the green umbrella. Deutsch und Englisch.' },
];
