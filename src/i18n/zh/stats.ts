import type { ChineseStrings } from '../ChineseStrings';
import type { stats as english } from '../en/stats';

export const stats: ChineseStrings<typeof english> = {
  totalSpent: '总支出',
  recovered: '已回血',
  inStock: '库存价值',
  emptyTitle: '还没有可统计的记录',
  emptyMessage: '添加胶卷或器材，看看钱都花在哪儿。',
  addFilm: '添加胶卷',
  recovery: {
    summary: '购入 {{cost}}，售出 {{recovered}}',
    nothingSold: '把器材标记为售出后，这里会显示收回了多少。',
    costUnknown: '填写已售器材的购入价格后即可计算。',
  },
  categories: { film: '胶卷', gear: '器材', developing: '冲扫' },
  spending: {
    title: '支出',
    period: '近 12 个月共 {{amount}}',
    monthSummary: '{{month}}：{{total}}。胶卷 {{film}}，器材 {{gear}}，冲扫 {{developing}}',
    previousMonth: '上个月',
    nextMonth: '下个月',
  },
  breakdown: {
    brand: '品牌分布',
    type: '类型分布',
    other: '其他',
    noBrand: '无品牌',
    unknownType: '未知',
    totalCaptions: { film: '库存', gear: '持有' },
    emptyMessages: { film: '目前没有库存胶卷。', gear: '目前没有持有的器材。' },
  },
  records: {
    title: '我的之最',
    mostExpensive: '最贵的器材',
    longestOwned: '持有最久',
    mostShot: '拍得最多',
  },
  shooting: {
    title: '拍摄',
    rollsShot: '已拍卷数',
    period: '近 12 个月',
    periodWithSheets: '近 12 个月，另有页片 {{sheets}}',
    costPerFrame: '平均每张成本',
    costCaption: '含胶卷和冲扫',
  },
};
