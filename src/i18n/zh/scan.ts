import type { ChineseStrings } from '../ChineseStrings';
import type { scan as english } from '../en/scan';

export const scan: ChineseStrings<typeof english> = {
  takePhoto: '拍照识别',
  choosePhoto: '从相册选择',
  usePhotoInstead: '也可以从相册选择一张已有的照片。',
  turnTorchOn: '打开补光灯',
  turnTorchOff: '关闭补光灯',
  reading: '正在识别文字…',
  expiry: {
    title: '扫描有效期',
    instruction: '靠近并对准日期',
    hint: '日期通常印在包装盒的侧盖上。请把旁边的“EXP”或“有效期至”一起拍进去。',
    found: '识别到有效期 {{expiryMonth}}，保存前请核对。',
    notFound: '没有识别到有效期。',
    enterManually: '手动填写',
  },
  identify: {
    title: '识别胶卷',
    instruction: '把包装盒放进框内',
    hint: '请拍印有名称和感光度的一面，照片不会上传。',
    failed: '无法读取这张照片，请重试。',
    matchTitle: '选择要添加的胶卷',
    noMatchTitle: '没有找到匹配的胶卷',
    noMatchMessage: '把名称拍得更清楚些，或添加为自定义胶卷。',
    details: '包装信息',
    expiry: '{{expiryMonth}} 到期',
    tryAgain: '重新识别',
    customStock: '自定义胶卷',
  },
};
