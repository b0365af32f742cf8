import type { ChineseStrings } from '../ChineseStrings';
import type { settings as english } from '../en/settings';

export const settings: ChineseStrings<typeof english> = {
  sections: { reminders: '到期提醒', general: '通用', data: '数据' },
  reminders: {
    leadTime: '胶卷到期前提醒我',
    explanation: '同月到期的胶卷合并为一条通知，9:00 发送。',
    blocked: '通知已关闭，你将收不到提醒。胶卷列表仍会显示到期标记。',
    askable: '允许通知后，胶卷到期前会提醒你。',
    allow: '允许通知',
  },
  currency: {
    title: '货币',
    common: '常用符号',
    custom: '或自行输入',
    customHint: '最多 5 个字符，金额不会换算。',
    confirmTitle: '改用 {{currency}} 显示价格？',
    confirmMessage: '金额不会换算：{{before}} 将显示为 {{after}}。',
    confirm: '更换符号',
  },
  language: '语言',
  theme: { title: '外观', system: '跟随系统', light: '浅色', dark: '深色' },
  importSpreadsheet: '导入表格',
  exportRolls: '导出胶卷 CSV',
  exportGear: '导出器材 CSV',
  deleteAll: {
    title: '删除全部数据',
    confirmTitle: '删除全部数据？',
    confirmMessage: '将删除 {{records}}，并取消所有提醒。设置会保留。此操作无法撤销。',
    exportFirst: '先导出备份',
    confirm: '全部删除',
    done: '已删除全部数据',
    nothingToDelete: '没有可删除的数据。',
    failed: '删除失败，数据没有改动，请重试。',
  },
  about: {
    title: '关于',
    tagline: '胶卷和相机，收纳得井井有条。',
    version: '版本 {{version}}',
    privacy: '隐私',
    offline: {
      title: '不收集，不上传',
      message: '银盐柜没有账号、广告和数据统计，所有功能都可离线使用。',
    },
    photos: {
      title: '照片只在本机处理',
      message: '测光和识别时拍下的照片用完即删。应用只能看到你亲自选择的照片。',
    },
    backups: {
      title: '副本放在哪里由你决定',
      message: 'Android 的云备份已关闭。在 iPhone 上，你自己的 iCloud 或电脑备份会包含这些记录。',
    },
    fonts: '字体许可',
    trademarks: '品牌和产品名称归各自所有者所有。银盐柜与这些品牌没有关联，封面均为原创图案。',
  },
};
