import type { ChineseStrings } from '../ChineseStrings';
import type { tools as english } from '../en/tools';

export const tools: ChineseStrings<typeof english> = {
  hub: {
    LightMeter: { title: '测光表', description: '点按画面，读取曝光' },
    Rangefinder: { title: '测距仪', description: '按已知高度估算距离' },
    IdentifyFilm: { title: '识别胶卷', description: '拍下包装，加入库存' },
    ImageSplit: { title: '长图切分', description: '切开长图，方便发布' },
  },
  loadedRolls: '为已装的胶卷测光',
  meter: '测光',
  meterRoll: '为 {{name}} 测光',
  camera: {
    continue: '继续',
    starting: '正在启动相机',
    notAsked: {
      title: '此工具需要使用相机',
      message: '照片在本机处理，用完即删，不会上传。',
    },
    denied: {
      title: '相机权限已关闭',
      message: '此工具需要相机。请在系统设置中允许银盐柜使用相机，然后返回。',
    },
    unavailable: {
      title: '相机未能启动',
      message: '请关闭正在使用相机的其他应用后重试。',
    },
  },
};
