function splitNames(names: string): string[] {
  return names.split(/\s+/);
}

/** Headers of a quantity from which the used rolls are already subtracted. */
export const REMAINING_QUANTITY_NAMES = splitNames(
  `remaining rollsremaining qtyremaining quantityremaining remainingqty left rollsleft qtyleft
  restbestand 剩余 剩余数量 余量`,
);

/**
 * The normalized headers of each field, most specific first. Fields claim their columns in this
 * order, so "Stock" is the name unless another column is, and then the quantity.
 */
export const HEADER_NAMES_BY_FIELD = {
  name: splitNames(
    `filmstock filmstockname filmname stockname film films filmstocks filmmodel emulsion model
    modelname productname product name itemname item stock filmtype description type
    bezeichnung filmsorte filmtyp
    型号 胶卷型号 胶片型号 胶卷名称 胶片名称 名称 品名 产品名称 商品名称 胶卷 胶片 菲林 底片
    型號 名稱 膠卷 膠卷名稱 底片名稱 底片型號 底片名称`,
  ),
  brand: splitNames(
    `brand filmbrand brandname manufacturer maker make mfr mfg company hersteller marke
    品牌 胶卷品牌 厂商 厂家 厂牌 制造商 牌子 廠牌`,
  ),
  iso: splitNames(
    'iso boxspeed boxiso filmspeed isospeed filmiso speed asa empfindlichkeit 感光度 度数',
  ),
  format: splitNames(
    'format filmformat size filmsize gauge 规格 胶卷规格 画幅 尺寸 格式 規格 片幅 畫幅',
  ),
  quantity: [
    ...REMAINING_QUANTITY_NAMES,
    ...splitNames(
      `quantity qty quant qnty qtyinstock quantityinstock qtyonhand quantityonhand rollsinstock
      rollsonhand rolls rollcount numberofrolls noofrolls numrolls ofrolls count onhand instock
      units pcs sheets inventory stock amount bestand anzahl menge stuckzahl stuck stk rollen
      数量 库存数量 卷数 库存 存量 數量 庫存`,
    ),
  ],
  price: splitNames(
    `unitprice unitcost priceperroll costperroll priceroll costroll perroll rollprice rollcost
    priceperunit costperunit priceunit costunit priceeach costeach priceea each price cost
    purchaseprice purchasecost filmcost filmprice pricepaid paid
    stuckpreis einzelpreis preisprorolle preisprofilm preisprostuck preis kaufpreis
    单价 购买单价 每卷价格 价格 购买价格 购入价格 购入价 买入价 入手价 成本 單價 價格`,
  ),
  currency: splitNames('currency wahrung 货币 币种'),
  purchasedAt: splitNames(
    `purchasedate datepurchased dateofpurchase purchasedon purchasedat purchased datebought boughton
    boughtdate bought buydate dateacquired acquisitiondate acquired orderdate kaufdatum gekauftam
    购买日期 购入日期 购买时间 购入时间 入手日期 入手时间 买入日期 入库日期 購買日期`,
  ),
  expiry: splitNames(
    `expiry expirydate expirymonth expiration expirationdate expires expireson expiresat expire
    expiredate expdate dateofexpiry useby usebefore bestbefore bestby developbefore processbefore
    expiryyear expirationyear expyear exp ablaufdatum verfallsdatum haltbarbis mhd ablauf
    有效期 有效期至 有效期限 有效日期 过期日期 过期时间 到期日期 到期时间 到期日 到期 保质期 失效日期
    過期日期 保存期限`,
  ),
  stage: splitNames('stage status rollstatus filmstatus state 阶段 状态 使用状态 狀態'),
  availability: splitNames('instock available 是否在库'),
  storage: splitNames(
    `storage storagenote storagelocation location storedin stored where lagerort
    存放位置 存放备注 存放地点 存放 存储位置 储存位置 保存位置 存储 储存 位置`,
  ),
  note: splitNames(
    `notes note 备注 備註 comments comment remarks remark memo description 说明
    notizen notiz bemerkungen bemerkung`,
  ),
};

export type ColumnField = keyof typeof HEADER_NAMES_BY_FIELD;

/** Headers of the columns in which a date or a check mark means that the roll left the stock. */
export const USAGE_HEADER_NAMES = [
  ...splitNames('loaded unloaded finished shot exposed used developed scanned').flatMap((step) => [
    step,
    `date${step}`,
    `${step}date`,
    `${step}on`,
  ]),
  ...splitNames(
    `loadedat finishedat developedat loaddate devdate eingelegt belichtet entwickelt
    装卷日期 拍完日期 拍摄日期 冲洗日期 冲扫日期 已使用 已拍 已冲洗`,
  ),
];
