"""Turns an uploaded CSV or XLSX file into entries. No module here touches the database."""
