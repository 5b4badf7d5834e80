import type { Vocabulary } from './vocabulary';

export const business: Vocabulary = {
  sections: `business, economy, economics, finance, markets, money, companies, investing, personal finance, retail,
    wirtschaft, economie, economia, negocios, finanzen`,

  sure: `profit, earnings, revenue, dividend, shareholder, investor, stocks, stock market, stock exchange, share price,
    equities, hedge fund, mutual fund, private equity, venture capital, takeover, merger, buyout, buyback, acquisition,
    bankrupt, bankruptcy, insolvency, creditor, chapter 11, quarterly, net income, balance sheet, economy, economist,
    inflation, deflation, recession, interest rate, rate hike, rate cut, rate rise, central bank, monetary policy,
    trade deficit, trade gap, trade surplus, exchange rate, consumer spending, consumer confidence, consumer prices,
    producer prices, retail sales, retailer, house prices, home sales, housing market, oil price, crude oil, jobless,
    job cuts, cut jobs, jobs report, layoff, payrolls, bond yield, credit rating, supply chain, carmaker, automaker,
    drugmaker, insurer, lender, conglomerate, joint venture, insider trading,
    Wall Street, Wall St, Dow, Nasdaq, FTSE, Nikkei, DAX, Hang Seng, Sensex, NYSE, IPO, GDP, IMF, OPEC, WTO, ECB,
    Federal Reserve, Bank of England, Goldman Sachs, JPMorgan, Morgan Stanley, Citigroup, Wells Fargo, Barclays, HSBC,
    Deutsche Bank, UBS, BlackRock, Berkshire Hathaway, Buffett`,

  likely: `business, company, firm, corporate, corporation, economic, finance, financial, fiscal, bank, banker, market, stock,
    sales, retail, invest, investment, stake, acquire, merge, valuation, currency, dollar, euro, yen, yuan, rupee,
    eurozone, export, exporter, imports, trader, trading, trade war, trade deal, commodity, crude, oil, futures, mortgage,
    debt, deficit, bailout, unemployment, employment, employer, workforce, redundancies, lay off, wages, manufacturing,
    manufacturer, factory, industrial, output, productivity, airline, supermarket, wholesale, e-commerce, real estate,
    insurance, accounting, audit, antitrust, restructure, outsource, subsidiary, chief executive, entrepreneur, tycoon,
    first quarter, second quarter, third quarter, fourth quarter, cost of living, gas prices, prices, bitcoin, crypto,
    cryptocurrency, slowdown, downturn, Fed, SEC, World Bank, CEO, CFO, Inc, Corp, Ltd, Plc, Q1, Q2, Q3, Q4,
    Walmart, Wal-Mart, Costco, Home Depot, Tesco, Sainsbury, Ikea, Starbucks, McDonald, Coca-Cola, Pepsi, PepsiCo, Nestle,
    Unilever, Boeing, Airbus, Ryanair, Lufthansa, Qantas, Airways, FedEx, General Motors, GM, Chrysler, Toyota, Nissan,
    Volkswagen, VW, BMW, Fiat, Renault, Hyundai, Tesla, Exxon, Chevron, BP, Aramco, Gazprom, Pfizer, Merck, AstraZeneca,
    GSK, Novartis, Siemens, General Electric, Alibaba, Lloyds, NatWest, Mastercard`,

  doubleNames: `Shell, Ford, Delta, Target, Visa, Treasury, Treasuries`,

  hints: `shares, price, cost, deal, bid, buy, sell, sale, offer, growth, demand, supply, forecast, outlook, results, loss,
    rise, fall, surge, soar, slump, slide, tumble, rebound, boost, gain, trade, tariff, industry, sector, job, worker,
    employee, staff, union, strike, pay, bonus, pension, fund, cash, money, credit, loan, bond, asset, billion,
    billionaire, percent, consumer, customer, shopper, store, brand, product, production, unit, maker, giant, executive,
    boss, chairman, regulator, fraud, settlement, contract, energy, gas, fuel, steel, mining, quarter, Amazon, Uber`,
};
