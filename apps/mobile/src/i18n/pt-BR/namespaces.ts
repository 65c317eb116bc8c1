import account from './account';
import agenda from './agenda';
import auth from './auth';
import catalogs from './catalogs';
import clients from './clients';
import common from './common';
import company from './company';
import documents from './documents';
import errors from './errors';
import execution from './execution';
import dataExport from './export';
import followUp from './follow-up';
import navigation from './navigation';
import orders from './orders';
import stations from './stations';
import subscription from './subscription';
import sync from './sync';
import team from './team';
import validation from './validation';

export default {
  account,
  agenda,
  auth,
  catalogs,
  clients,
  common,
  company,
  documents,
  errors,
  execution,
  export: dataExport,
  followUp,
  navigation,
  orders,
  stations,
  subscription,
  sync,
  team,
  validation,
};
