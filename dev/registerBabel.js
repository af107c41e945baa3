require('@babel/register')(require('./nodeBabelOptions'));
