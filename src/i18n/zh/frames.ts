import type { ChineseStrings } from '../ChineseStrings';
import type { frames as english } from '../en/frames';

export const frames: ChineseStrings<typeof english> = {
  title: '拍摄记录',
  optional: '可选，记下每张的参数',
  progress: '已记录 {{frameCount}} / {{exposures}} 张',
  frame: '第 {{frameNumber}} 张',
  log: '记录第 {{frameNumber}} 张',
  logged: '已记录第 {{frameNumber}} 张',
  saved: '已保存第 {{frameNumber}} 张',
  deleted: '已删除第 {{frameNumber}} 张',
  deleteTitle: '删除第 {{frameNumber}} 张？',
  deleteMessage: '这一张的时间、参数和备注会丢失，之后的序号依次前移。',
  export: '导出拍摄记录（CSV）',
  emptyTitle: '还没有记录',
  emptyMessage: '装卷期间，点一下就能记下拍摄时间，参数可以随后再补。',
  loading: '正在读取拍摄记录',
  loadFailedTitle: '无法读取拍摄记录',
  loadFailedMessage: '数据没有改动，请重试。',
  aperture: '光圈',
  shutter: '快门',
  note: '备注',
  notePlaceholder: '题材、地点、滤镜',
  stopSize: '档位',
  fullStops: '整档',
  thirdStops: '1/3 档',
};
