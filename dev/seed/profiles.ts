import type { Identity } from '@carnation/contract';
import type { CITY_IDS } from './cityIds';

export type ProfileRow = [
  displayName: string,
  age: number,
  identity: Identity,
  pronouns: string,
  interests: string,
  bio: string,
  lat: number,
  lng: number,
];

/** Invented people. Each signs in as `<lowercase name without accents>@carnation.test`. */
// prettier-ignore
export const PROFILES_BY_CITY: Record<keyof typeof CITY_IDS, ProfileRow[]> = {
  chicago: [
    ['Sam', 28, 'gay', 'he/him', 'Running,Coffee,Board games', 'Moved here for work, stayed for the lake. Always up for a long walk and a short espresso.', 41.9214, -87.6513],
    ['Malik', 29, 'queer', 'he/they', 'Running,Cooking,Film,Choir', 'Nurse, slow runner, fast cook. New in town and collecting good bakeries.', 41.9288, -87.6492],
    ['André', 38, 'gay', 'he/him', 'Cocktails,Quizzes,Vinyl', 'I run a small bar and a big quiz. Come alone, leave with a team.', 41.9402, -87.6494],
    ['Robin', 35, 'non-binary', 'they/them', 'Books,Volunteering,Cycling', 'Librarian by day. I help keep this place kind.', 41.9105, -87.6776],
    ['Jonas', 34, 'bi', 'he/him', 'Climbing,Photography,Coffee', 'Architect. I will point at buildings for the whole walk.', 41.9126, -87.6371],
    ['Tayo', 41, 'gay', 'he/him', 'Choir,Gardening,Theatre', 'Baritone, uncle of five, keeper of too many tomato plants.', 41.9339, -87.6668],
    ['Noor', 26, 'non-binary', 'they/them', 'Poetry,Books,Tea', 'Writing a thesis and avoiding it. Ask me for a poem.', 41.9030, -87.6672],
    ['Diego', 31, 'gay', 'he/him', 'Dancing,Cooking,Football', 'Salsa on Fridays, tamales on Sundays. Se habla español.', 41.8564, -87.6562],
    ['Kenji', 45, 'gay', 'he/him', 'Jazz,Cycling,Ceramics', 'Married, two cats, one kiln. Here for friends and bike rides.', 41.8925, -87.6341],
    ['Zoë', 24, 'non-binary', 'they/she', 'Drag,Sewing,Karaoke', 'I make costumes and occasionally wear them to the supermarket.', 41.9252, -87.7008],
    ['Marcus', 52, 'bi', 'he/him', 'Hiking,History,Dogs', 'Came out at 48. Making up for lost time at a sensible pace.', 41.8676, -87.6270],
    ['Eli', 27, 'queer', 'he/they', 'Board games,Baking,Sci-fi', 'Trans guy, dungeon master, reliable source of banana bread.', 41.9471, -87.6565],
    ['Arjun', 33, 'gay', 'he/him', 'Tennis,Film,Travel', 'Software engineer looking for a doubles partner. Tennis first.', 41.8838, -87.6486],
    ['Walt', 67, 'gay', 'he/him', 'History,Opera,Volunteering', 'I marched in 1979 and still have the shoes. Happy to show newcomers around.', 41.9368, -87.6420],
    ['Theo', 23, 'bi', 'he/him', 'Skating,Music', 'Just moved here and know nobody yet.', 41.8995, -87.6870],
    ['Luca', 30, 'gay', 'he/him', 'Swimming,Cooking', 'Pastry chef. Early nights, earlier mornings.', 41.8710, -87.6610],
  ],
  bangkok: [
    ['Niran', 30, 'gay', 'he/him', 'Street food,Badminton,Film', 'สวัสดีครับ! I know where the good noodles are.', 13.7286, 100.534],
    ['Beam', 25, 'queer', 'he/they', 'Design,Dancing,Coffee', 'Graphic designer, café hopper, weekend dancer.', 13.7456, 100.5342],
    ['Kit', 36, 'non-binary', 'they/them', 'Yoga,Plants,Books', 'Yoga teacher with a balcony jungle.', 13.7367, 100.5604],
    ['Anan', 42, 'gay', 'he/him', 'Running,Volunteering,Travel', 'Clinic counsellor. Lumphini Park at six most mornings.', 13.7234, 100.5462],
    ['Oliver', 39, 'bi', 'he/him', 'Languages,Photography,Street food', 'Teacher from Leeds, year four of learning the tones.', 13.7649, 100.5383],
    ['Ton', 28, 'gay', 'he/him', 'Karaoke,Gaming,Badminton', 'Will sing anything. Badly, but with feeling.', 13.7398, 100.5141],
  ],
  berlin: [
    ['Felix', 32, 'gay', 'er/he', 'Techno,Cycling,Coffee', 'Sound engineer. Quieter than my job suggests.', 52.4987, 13.4185],
    ['Emre', 29, 'queer', 'he/him', 'Film,Cooking,Football', 'Born in Kreuzberg and not leaving.', 52.4812, 13.4351],
    ['Sascha', 44, 'non-binary', 'they/them', 'Theatre,Books,Swimming', 'Dramaturg. Lakes in summer, saunas in winter.', 52.5389, 13.4244],
  ],
  montevideo: [
    ['Joaquín', 31, 'gay', 'él', 'Candombe,Running,Mate', 'Mate en la rambla, todos los atardeceres.', -34.9058, -56.1713],
    ['Santi', 26, 'bi', 'él', 'Guitar,Film,Dogs', 'Estudiante de veterinaria con tres perros prestados.', -34.8941, -56.1527],
  ],
  kampala: [
    ['Kato', 27, 'gay', 'he/him', 'Music,Football,Books', 'Here for friends who understand.', 0.3321, 32.5702],
    ['Ben', 33, 'bi', 'he/him', 'Cooking,Film', 'Careful, and glad this place exists.', 0.3102, 32.5991],
  ],
};
