import type { AvatarId } from '../domain/entities';

/** Each avatar id is also a MaterialCommunityIcons name. */
export const AVATAR_LABELS: Record<AvatarId, string> = {
  cat: 'Cat',
  dog: 'Dog',
  rabbit: 'Rabbit',
  panda: 'Panda',
  penguin: 'Penguin',
  owl: 'Owl',
  koala: 'Koala',
  'unicorn-variant': 'Unicorn',
  turtle: 'Turtle',
  fish: 'Fish',
  elephant: 'Elephant',
  bee: 'Bee',
  butterfly: 'Butterfly',
  dolphin: 'Dolphin',
  duck: 'Duck',
  'horse-variant': 'Horse',
  jellyfish: 'Jellyfish',
  ladybug: 'Ladybird',
  'pig-variant': 'Pig',
  'robot-happy': 'Robot',
  'rocket-launch': 'Rocket',
  snail: 'Snail',
  cow: 'Cow',
  'teddy-bear': 'Teddy bear',
};

export const AVATAR_IDS = Object.keys(AVATAR_LABELS) as AvatarId[];
