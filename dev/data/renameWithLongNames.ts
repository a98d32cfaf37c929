import type { Configuration } from '../../src/domain/model/types';

// The longest of each list is at the model's limit: 40 characters, or 60 for a place.
const COMMAND_TITLES = [
  'Live departures from Highbury, Islington',
  '支付宝乘车码',
  'WWWWWWWWWWWWWWWWWWWWWWWWWWWWWWWWWWWWWWWW',
  '钉钉考勤打卡并查看今天的待办事项和会议安排以及需要审批的请假单与报销单和出差申请',
];
const SCENE_NAMES = [
  'Weekday morning commute to the new depot',
  '工作日早高峰从家里出发去地铁站并且在进站之前打开乘车码然后查看下一班列车到站时间',
  'Donaudampfschifffahrtsgesellschaftsfahrt',
  '上班打卡',
];
const PLACES = [
  {
    name: 'The flat above the old bakery on the corner of Alder Square.',
    address: 'Flat 12B, The Old Bakery, 14 Alder Square, Canonbury, Islington, London N1 2AB',
  },
  { name: '上海市浦东新区世纪大道环球金融中心办公室', address: '上海市浦东新区世纪大道100号' },
  { name: '健身房', address: null },
];

/** Replaces every name with a long or a Chinese one. Routing is unchanged. */
export function renameWithLongNames(configuration: Configuration): Configuration {
  return {
    ...configuration,
    commands: configuration.commands.map((command, index) => ({
      ...command,
      title: COMMAND_TITLES[index % COMMAND_TITLES.length] ?? command.title,
    })),
    places: configuration.places.map((place, index) => ({ ...place, ...PLACES[index] })),
    scenes: configuration.scenes.map((scene, index) => ({
      ...scene,
      name: SCENE_NAMES[index % SCENE_NAMES.length] ?? scene.name,
    })),
  };
}
