import { MAP_DIRECTORY, unpackArchives } from './archives';

unpackArchives(MAP_DIRECTORY);
