import type { ChineseStrings } from '../ChineseStrings';
import type { rangefinder as english } from '../en/rangefinder';

export const rangefinder: ChineseStrings<typeof english> = {
  distance: '距离',
  subjectHeight: '被摄物高度',
  editHeight: '修改被摄物高度，当前为 {{height}}',
  unitLabel: '单位',
  units: { m: '米', ft: '英尺' },
  heightField: { m: '高度（米）', ft: '高度（英尺）' },
  heightHint: '两条线之间的物体的实际高度。',
  heightInvalid: '请输入 0.02 到 999 之间的数字。',
  presets: { adult: '成人', child: '儿童', head: '头部', door: '房门', car: '轿车' },
  handles: { top: '被摄物顶部', bottom: '被摄物底部' },
  dragHint: '把两条线拖到被摄物的顶部和底部',
  tooSmall: '两条线相距不足 20 像素。请靠近一些，或换个更高的目标。',
  tilted: '手机有倾斜，请竖直握持。',
  frozenTilted: '此画面拍摄时手机有倾斜。',
  freeze: '定格',
  resume: '恢复取景',
  frozen: '已定格',
  freezeFailed: '未能定格画面，请重试。',
  lensFailed: '未能读取相机的视角。',
  unavailable: {
    title: '这部手机无法测距',
    message: '它的相机不提供视角数据，因此无法估算距离。工具页将不再显示测距仪。',
    action: '返回工具',
  },
};
